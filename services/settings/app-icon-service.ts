import type { AppIconId } from '@/lib/settings/app-icons';
import type { AppContext } from '@/services/app-services';
import { getSettings } from './settings-repository';
import { saveSettings } from './settings-service';

/** Stores the choice first, since the switch can close the app, and reverts it on a refusal. */
export async function changeAppIcon(
  context: Pick<AppContext, 'database' | 'clock' | 'createId' | 'appIconSwitcher'>,
  iconId: AppIconId
): Promise<void> {
  const previousSettings = await context.database.read(getSettings);
  await saveSettings(context, { iconId });
  try {
    await context.appIconSwitcher.setIcon(iconId);
  } catch (error) {
    await saveSettings(context, { iconId: previousSettings.iconId });
    throw error;
  }
}
