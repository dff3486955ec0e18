import { BACKUP_SCENES } from './backup';
import { MEMORIAL_SCENES } from './memorial';
import { MINISTRY_SCENES } from './ministry';
import { PLAN_SCENES } from './plan';
import { QUIZ_SCENES } from './quiz';
import { READING_SCENES } from './reading';
import { REPORT_SCENES } from './reports';
import { SETTINGS_SCENES } from './settings';
import { TIMER_SCENES } from './timer';

export const SCENES = [
  ...MINISTRY_SCENES,
  ...TIMER_SCENES,
  ...REPORT_SCENES,
  ...SETTINGS_SCENES,
  ...READING_SCENES,
  ...PLAN_SCENES,
  ...MEMORIAL_SCENES,
  ...QUIZ_SCENES,
  ...BACKUP_SCENES,
];
