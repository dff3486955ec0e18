import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { ListRow } from '@/components/ui/ListRow';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { useLocalization } from '@/contexts/app-contexts';
import { useMarkPassage } from '@/hooks/memorial/use-memorial';
import type { MemorialPassage } from '@/lib/memorial/schedule';
import { formatPassage } from '@/lib/reading/passage';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

interface PassageRowProps {
  passage: MemorialPassage;
  isRead: boolean;
}

export const PassageRow = memo(function PassageRow({ passage, isRead }: PassageRowProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const navigation = useNavigation();
  const markPassage = useMarkPassage();
  const title = formatPassage(passage, locale);
  const reference = { bookCode: passage.bookCode, chapter: passage.startChapter };
  return (
    <View style={styles.row}>
      <PressableOpacity
        role="checkbox"
        aria-checked={isRead}
        aria-label={title}
        onPress={() => markPassage.mutate({ passageId: passage.id, isRead: !isRead })}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={isRead} />
      </PressableOpacity>
      <View style={layout.fill}>
        <ListRow
          title={title}
          aria-label={t('reading.chapter.openNamed', { chapter: title })}
          onPress={() =>
            navigation.navigate('Reader', { reference, passage, memorialPassageId: passage.id })
          }
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -spacing.md },
  checkbox: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
