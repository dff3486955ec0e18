import type { Scene } from '@/e2e/support/scene';

export const BACKUP_SCENES: Scene[] = [];
