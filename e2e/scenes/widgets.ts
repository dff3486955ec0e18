import type { Scene } from '@/e2e/support/scene';

export const WIDGETS_SCENES: Scene[] = [];
