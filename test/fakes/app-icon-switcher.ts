import type { AppIconId } from '@/lib/settings/app-icons';

export function createFakeAppIconSwitcher() {
  const switcher = {
    iconId: 'default' as AppIconId,
    isFailing: false,
    async setIcon(iconId: AppIconId) {
      if (switcher.isFailing) throw new Error('injected icon switch fault');
      switcher.iconId = iconId;
    },
  };
  return switcher;
}
