import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Tag } from '@/components/ui/Tag';
import { useLocalization } from '@/contexts/app-contexts';
import { describeDayDifference } from '@/lib/backup/conflict-text';
import type { DayConflict } from '@/lib/backup/merge';
import { layout } from '@/theme/layout';

export function DayConflictRow({ conflict }: { conflict: DayConflict }) {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const { keptEntry, droppedEntry, keptSide } = conflict;
  return (
    <View style={layout.stack}>
      <Divider />
      <View accessible>
        <View style={layout.spreadRow}>
          <AppText variant="smallStrong">{formatDate(keptEntry.date, 'fullDate')}</AppText>
          <Tag label={t(`backup.merge.side.${keptSide}`)} />
        </View>
        <AppText variant="small">
          {t('backup.merge.kept', { values: describeDayDifference(keptEntry, droppedEntry, t) })}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('backup.merge.dropped', { values: describeDayDifference(droppedEntry, keptEntry, t) })}
        </AppText>
      </View>
    </View>
  );
}
