import { BACKUP_TABLES } from './backup';
import { MINISTRY_TABLES } from './ministry';
import { QUIZ_TABLES } from './quiz';
import { READING_TABLES } from './reading';
import { SETTINGS_TABLES } from './settings';
import { TIMER_TABLES } from './timer';

export const INITIAL_SCHEMA = [
  SETTINGS_TABLES,
  MINISTRY_TABLES,
  TIMER_TABLES,
  READING_TABLES,
  QUIZ_TABLES,
  BACKUP_TABLES,
].join('\n');
