import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Coin } from '@/components/ui/Coin';
import { Divider } from '@/components/ui/Divider';
import { Statistic } from '@/components/ui/Statistic';
import { useLocalization } from '@/contexts/app-contexts';
import { useTimestampFormatter } from '@/hooks/backup/use-timestamp-formatter';
import { useIsCompact } from '@/hooks/use-is-compact';
import type { ImportPreview } from '@/lib/backup/import-preview';
import { formatDuration } from '@/lib/dates/duration';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

export function BackupContentsCard({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const formatTimestamp = useTimestampFormatter();
  const isCompact = useIsCompact();
  const { backup, contents } = preview;
  const { dateRange } = contents;
  const figures = [
    { label: t('backup.contents.days'), value: contents.dayCount },
    { label: t('common.hours'), value: formatDuration(contents.loggedMinutes) },
    { label: t('backup.contents.reports'), value: contents.sentReportCount },
    { label: t('backup.contents.chapters'), value: contents.readChapterCount },
    { label: t('backup.contents.points'), value: contents.totalPoints },
    { label: t('backup.table.badges'), value: contents.badgeCount },
  ];
  return (
    <Card style={layout.stack}>
      <View style={styles.header}>
        {!isCompact && <Coin icon={FileCheck} size={48} />}
        <View style={layout.fill}>
          <AppText variant="heading">
            {backup.userData.settings.name || t('backup.contents.unnamed')}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t('backup.contents.exported', { time: formatTimestamp(backup.exportedAt) })}
          </AppText>
        </View>
      </View>
      <Divider />
      <View style={styles.figures}>
        {figures.map((figure) => (
          <View key={figure.label} style={isCompact ? styles.halfWidth : styles.thirdWidth}>
            <Statistic {...figure} align="left" />
          </View>
        ))}
      </View>
      {dateRange && contents.dayCount > 1 && (
        <AppText variant="caption" color="textSecondary">
          {t('backup.contents.dateRange', {
            firstDate: formatDate(dateRange.firstDate, 'fullDate'),
            lastDate: formatDate(dateRange.lastDate, 'fullDate'),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  halfWidth: { width: '50%' },
  thirdWidth: { width: '33%' },
});
