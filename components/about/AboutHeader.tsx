import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Coin } from '@/components/ui/Coin';
import packageManifest from '@/package.json';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

export function AboutHeader() {
  const { t } = useTranslation();
  return (
    <View style={[layout.centered, layout.tightStack, { paddingVertical: spacing.sm }]}>
      <Coin icon={Timer} />
      <View>
        <AppText variant="sectionTitle" align="center">
          {t('common.appName')}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {t('backup.about.version', { version: packageManifest.version })}
        </AppText>
      </View>
      <AppText variant="small" color="textSecondary" align="center">
        {t('backup.about.independent')}
      </AppText>
    </View>
  );
}
