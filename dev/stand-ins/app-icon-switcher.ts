import { previewOptions } from '@/dev/preview-options';
import type { AppIconSwitcher } from '@/services/settings/app-icon-switcher';

/** A browser has no launcher icon. `?iconChange=refused` makes the change fail. */
export const previewAppIconSwitcher: AppIconSwitcher = {
  async setIcon(iconId) {
    if (previewOptions.get('iconChange') === 'refused') {
      throw new Error(`iconChange=refused rejects iconId ${iconId}`);
    }
  },
};
