import backup from './backup.json';
import common from './common.json';
import icons from './icons.json';
import memorial from './memorial.json';
import ministry from './ministry.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import quiz from './quiz.json';
import reading from './reading.json';
import reports from './reports.json';
import roles from './roles.json';
import settings from './settings.json';
import timer from './timer.json';
import widgets from './widgets.json';

export const en = {
  backup,
  common,
  icons,
  memorial,
  ministry,
  notifications,
  onboarding,
  quiz,
  reading,
  reports,
  roles,
  settings,
  timer,
  widgets,
};
