import { BACKUP_SCENES } from './backup';
import { BIBLE_SCENES } from './bible';
import { MINISTRY_SCENES } from './ministry';
import { REPORT_SCENES } from './reports';
import { SETTINGS_SCENES } from './settings';
import { TIMER_SCENES } from './timer';
import { WIDGETS_SCENES } from './widgets';

export const SCENES = [
  ...MINISTRY_SCENES,
  ...TIMER_SCENES,
  ...REPORT_SCENES,
  ...SETTINGS_SCENES,
  ...BIBLE_SCENES,
  ...BACKUP_SCENES,
  ...WIDGETS_SCENES,
];
