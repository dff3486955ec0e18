import type { Settings } from '@/lib/settings/settings';
import type { ServiceContext } from '@/services/service-context';
import { updateSettings } from './settings-repository';

export function saveSettings({ database }: ServiceContext, changes: Partial<Settings>) {
  return database.write(['settings'], (sql) => updateSettings(sql, changes));
}
