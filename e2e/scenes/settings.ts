import { matchPrefix, type Preview } from '@/e2e/support/preview';
import type { Scene } from '@/e2e/support/scene';

export const openSettings = ({ t, tapControl }: Preview) => tapControl(t('settings.title'));

async function openSetting(preview: Preview, title: string) {
  await openSettings(preview);
  await preview.tapControl(matchPrefix(title));
}

const openRoleHistory = (preview: Preview) =>
  openSetting(preview, preview.t('roles.history.title'));

const chooseSunriseIcon = (preview: Preview) =>
  openSetting(preview, preview.t('icons.name.sunrise'));

export const SETTINGS_SCENES: Scene[] = [
  { name: 'onboarding-language' },
  { name: 'onboarding-name', prepare: ({ t, tapControl }) => tapControl(t('common.continue')) },
  {
    name: 'onboarding-role',
    async prepare({ t, tapControl }) {
      await tapControl(t('common.continue'));
      await tapControl(t('common.continue'));
      await tapControl(matchPrefix(t('roles.name.regular')));
    },
  },
  { name: 'settings', sample: 'pioneer', prepare: openSettings },
  { name: 'settings-extreme', sample: 'extreme', prepare: openSettings },
  {
    name: 'settings-name',
    sample: 'pioneer',
    prepare: (preview) => openSetting(preview, preview.t('settings.name')),
  },
  {
    name: 'settings-default-role',
    sample: 'pioneer',
    prepare: (preview) => openSetting(preview, preview.t('roles.defaultRole')),
  },
  { name: 'role-history-empty', sample: 'empty', prepare: openRoleHistory },
  { name: 'role-history', sample: 'pioneer', prepare: openRoleHistory },
  {
    name: 'role-history-edit',
    sample: 'pioneer',
    async prepare(preview) {
      await openRoleHistory(preview);
      await preview.tapControl(matchPrefix(preview.t('roles.name.auxiliary')));
    },
  },
  {
    name: 'reminder-time',
    sample: 'reminders',
    prepare: (preview) => openSetting(preview, preview.t('notifications.settings.time')),
  },
  {
    name: 'reminder-denied',
    sample: 'reminders',
    parameters: { notifications: 'denied' },
    prepare: openSettings,
  },
  { name: 'app-icon', sample: 'pioneer', prepare: chooseSunriseIcon },
  {
    name: 'app-icon-refused',
    sample: 'pioneer',
    parameters: { iconChange: 'refused' },
    prepare: chooseSunriseIcon,
  },
];
