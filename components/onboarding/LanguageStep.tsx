import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionCard } from '@/components/ui/OptionCard';
import { useLocalization } from '@/contexts/app-contexts';
import { useSaveSettings } from '@/hooks/settings/use-settings-mutations';
import { LOCALE_NAMES, LOCALES } from '@/lib/settings/locale';
import { layout } from '@/theme/layout';
import { StepIntroduction } from './StepIntroduction';

export function LanguageStep() {
  const { t } = useTranslation();
  const { locale: currentLocale } = useLocalization();
  const saveSettings = useSaveSettings();
  return (
    <>
      <StepIntroduction
        icon={Timer}
        title={t('onboarding.language.title')}
        message={t('onboarding.language.message')}
      />
      <View role="radiogroup" aria-label={t('settings.language')} style={layout.stack}>
        {LOCALES.map((locale) => (
          <OptionCard
            key={locale}
            title={LOCALE_NAMES[locale]}
            isSelected={locale === currentLocale}
            onSelect={() => saveSettings.mutate({ locale })}
          />
        ))}
      </View>
    </>
  );
}
