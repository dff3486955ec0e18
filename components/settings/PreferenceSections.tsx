import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalization, useSettings } from '@/contexts/app-contexts';
import { useSaveSettings } from '@/hooks/settings/use-settings-mutations';
import { LOCALE_NAMES, LOCALES } from '@/lib/settings/locale';
import { APPEARANCES, ROUNDING_STEPS } from '@/lib/settings/settings';
import { layout } from '@/theme/layout';

function Preference<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>
) {
  return (
    <View style={layout.tightStack}>
      <SectionLabel title={props.label} />
      <SegmentedControl {...props} />
    </View>
  );
}

export function PreferenceSections() {
  const { t } = useTranslation();
  const settings = useSettings();
  const localization = useLocalization();
  const { mutate: saveSettings } = useSaveSettings();
  return (
    <>
      <Preference
        label={t('settings.rounding')}
        options={ROUNDING_STEPS.map((minutes) => ({
          value: minutes,
          label: t('common.shortMinutes', { minutes }),
        }))}
        selectedValue={settings.roundingMinutes}
        onSelect={(roundingMinutes) => saveSettings({ roundingMinutes })}
      />
      <Preference
        label={t('settings.language')}
        options={LOCALES.map((value) => ({ value, label: LOCALE_NAMES[value] }))}
        selectedValue={settings.locale ?? localization.locale}
        onSelect={(locale) => saveSettings({ locale })}
      />
      <Preference
        label={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        selectedValue={settings.appearance}
        onSelect={(appearance) => saveSettings({ appearance })}
      />
    </>
  );
}
