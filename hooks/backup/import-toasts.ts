import type { TFunction } from 'i18next';
import { showToast } from '@/hooks/show-toast';
import { type Locale, resolveLocale } from '@/lib/settings/locale';
import { getI18n } from '@/locales/i18n';
import type { AppContext } from '@/services/app-services';
import { undoImport } from '@/services/backup/import-service';

// An import or its undo can change the language and unmount the screen that started it, so these
// functions use no hook and translate into the language that is in force afterwards.

export function getTranslator(context: AppContext, chosenLocale: Locale | null): TFunction {
  return getI18n(resolveLocale(chosenLocale, context.getDevicePreferences().languageCodes)).t;
}

/** `t` translates into the language before the undo. */
export async function undoImportWithToast(context: AppContext, t: TFunction): Promise<void> {
  try {
    const settings = await undoImport(context);
    showToast(
      settings
        ? { kind: 'success', message: getTranslator(context, settings.locale)('backup.undo.done') }
        : { kind: 'warning', message: t('backup.undo.expired') }
    );
  } catch {
    showToast({ kind: 'error', message: t('backup.undo.failed') });
  }
}

export function showImportedToast(context: AppContext, chosenLocale: Locale | null): void {
  const t = getTranslator(context, chosenLocale);
  showToast({
    kind: 'success',
    message: t('backup.import.done'),
    action: {
      label: t('common.undo'),
      onPress() {
        showToast({ kind: 'info', message: t('backup.undo.running') });
        undoImportWithToast(context, t);
      },
    },
  });
}
