import type { Scene } from '@/e2e/support/scene';

export const BIBLE_SCENES: Scene[] = [];
