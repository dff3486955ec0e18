import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

interface BookSummaryProps {
  chapterCount: number;
  readCount: number;
  quizzedCount: number;
}

export function BookSummary({ chapterCount, readCount, quizzedCount }: BookSummaryProps) {
  const { t } = useTranslation();
  return (
    <Card style={layout.stack}>
      <View style={[layout.spreadRow, { rowGap: spacing.xs }]}>
        <AppText variant="bodyMedium">
          {t('reading.book.progress', { readCount, count: chapterCount })}
        </AppText>
        {quizzedCount > 0 && (
          <Tag icon={Star} label={t('reading.book.quizzed', { quizzedCount })} />
        )}
      </View>
      <ProgressBar fraction={readCount / chapterCount} />
    </Card>
  );
}
