import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/ListSection';
import { Tag } from '@/components/ui/Tag';
import { useLocalization, useToday } from '@/contexts/app-contexts';
import { useStagedItems } from '@/hooks/use-staged-items';
import type { MemorialDay } from '@/lib/memorial/schedule';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/tokens';
import { PassageRow } from './PassageRow';

const DAY_BATCH_SIZE = 3;
const PART_ICONS = { sunrise: Sunrise, sunset: Sunset };

interface MemorialDaySectionProps {
  day: MemorialDay;
  readPassageIds: readonly string[];
}

function MemorialDaySection({ day, readPassageIds }: MemorialDaySectionProps) {
  const { t } = useTranslation();
  const { formatDateTitle } = useLocalization();
  const today = useToday();
  return (
    <View style={layout.tightStack}>
      <View style={[layout.row, styles.heading]}>
        <AppText role="heading" variant="smallStrong" color="textSecondary">
          {formatDateTitle(day.date, 'weekdayDayMonth')}
        </AppText>
        {day.date === today && <Tag label={t('common.today')} />}
        {day.dayOffset === 0 && <Tag label={t('memorial.name')} />}
      </View>
      {day.parts.map(({ part, nisanDay, passages }) => (
        <ListSection key={part}>
          <View style={[layout.row, styles.part]}>
            <Icon icon={PART_ICONS[part]} color="accentText" />
            <View style={[layout.fill, layout.spreadRow]}>
              <AppText variant="smallStrong" style={layout.shrink}>
                {t(`memorial.part.${part}`)}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {t('memorial.nisanDay', { day: nisanDay })}
              </AppText>
            </View>
          </View>
          {passages.map((passage) => (
            <PassageRow
              key={passage.id}
              passage={passage}
              isRead={readPassageIds.includes(passage.id)}
            />
          ))}
        </ListSection>
      ))}
    </View>
  );
}

interface MemorialDayListProps {
  days: readonly MemorialDay[];
  readPassageIds: readonly string[];
}

export function MemorialDayList({ days, readPassageIds }: MemorialDayListProps) {
  const stagedDays = useStagedItems(days, DAY_BATCH_SIZE);
  return stagedDays.map((day) => (
    <MemorialDaySection key={day.date} day={day} readPassageIds={readPassageIds} />
  ));
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', marginTop: spacing.sm },
  // Centres the icon over the checkboxes below, and aligns the label with their text.
  part: { minHeight: sizes.touchTarget, gap: 15, paddingLeft: 3, paddingVertical: spacing.sm },
});
