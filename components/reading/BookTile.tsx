import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocalization } from '@/contexts/app-contexts';
import type { Book } from '@/lib/reading/books';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/tokens';
import { TileMark } from './TileMark';

interface BookTileProps {
  book: Book;
  readCount: number;
  width: number;
}

export const BookTile = memo(function BookTile({ book, readCount, width }: BookTileProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const navigation = useNavigation();
  const name = book.names[locale];
  const isComplete = readCount === book.chapterCount;
  const value = t('reading.book.progress', { readCount, count: book.chapterCount });
  return (
    <Card
      isTinted={isComplete}
      aria-label={t('common.labelledValue', { label: name, value })}
      onPress={() => navigation.navigate('Book', { bookCode: book.code })}
      style={[styles.tile, { width }]}
    >
      <AppText variant="smallStrong" style={styles.name}>
        {name}
      </AppText>
      <View style={[layout.spreadRow, styles.count]}>
        <AppText variant="caption" color="textSecondary">
          {t('reading.fraction', { current: readCount, target: book.chapterCount })}
        </AppText>
        {isComplete && <TileMark kind="read" color="accentText" />}
      </View>
      <ProgressBar fraction={readCount / book.chapterCount} height={4} isAnimated={false} />
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { padding: 10, borderRadius: radii.control },
  name: { flexGrow: 1, fontSize: 13 },
  count: { columnGap: 0, marginBottom: spacing.sm },
});
