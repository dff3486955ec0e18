import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ListSection } from '@/components/ui/ListSection';
import { useSettings } from '@/contexts/app-contexts';
import { useChangeAppIcon } from '@/hooks/settings/use-change-app-icon';
import { APP_ICON_IDS } from '@/lib/settings/app-icons';
import { spacing } from '@/theme/tokens';
import { AppIconOption } from './AppIconOption';

export function AppIconSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: changeAppIcon, isPending } = useChangeAppIcon();
  return (
    <ListSection
      title={t('icons.title')}
      footnote={Platform.OS === 'android' ? t('icons.androidNote') : undefined}
    >
      <View role="radiogroup" aria-label={t('icons.title')} style={styles.grid}>
        {APP_ICON_IDS.map((iconId) => (
          <AppIconOption
            key={iconId}
            iconId={iconId}
            isSelected={iconId === settings.iconId}
            onSelect={() => {
              if (!isPending) changeAppIcon(iconId);
            }}
          />
        ))}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingVertical: spacing.lg },
});
