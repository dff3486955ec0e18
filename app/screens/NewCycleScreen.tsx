import LibraryBig from 'lucide-react-native/icons/library-big';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Celebration } from '@/components/ui/Celebration';
import { Coin } from '@/components/ui/Coin';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSettings } from '@/contexts/app-contexts';
import { useStartNewCycle } from '@/hooks/reading/use-reading-progress';
import { useIsCompact } from '@/hooks/use-is-compact';
import { TOTAL_CHAPTER_COUNT } from '@/lib/reading/books';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

export function NewCycleScreen({ navigation }: ScreenProps<'NewCycle'>) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [cycle] = useState(useSettings().currentCycle);
  const startNewCycle = useStartNewCycle();
  const showBibleTab = () => navigation.popTo('Tabs', { screen: 'Bible' });

  const footer = (
    <>
      <Button
        label={t('reading.cycle.start', { cycle: cycle + 1 })}
        isBusy={startNewCycle.isPending || startNewCycle.isSuccess}
        onPress={() => startNewCycle.mutate(undefined, { onSuccess: showBibleTab })}
      />
      <Button variant="secondary" label={t('reading.cycle.decline')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen header={<ScreenHeader closeIcon={X} />} footer={footer}>
      <View style={[layout.centered, styles.frame]}>
        <Celebration radius={140}>
          <Coin icon={LibraryBig} size={isCompact ? 88 : 136} />
        </Celebration>
        <AppText role="heading" variant="pageTitle" align="center" style={styles.title}>
          {t('reading.cycle.congratulation')}
        </AppText>
        <AppText variant="bodyStrong" color="accentText" align="center">
          {t('reading.cycle.summary', { total: TOTAL_CHAPTER_COUNT, cycle })}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('reading.cycle.explanation')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.sm },
  title: { marginTop: spacing.md },
});
