import { useNavigation } from '@react-navigation/native';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useLocalization, useToday } from '@/contexts/app-contexts';
import { useMemorialSchedule } from '@/hooks/memorial/use-memorial';
import { countDaysBetween } from '@/lib/dates/calendar';

/** The Bible tab's link to the Memorial readings. */
export function MemorialCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTitle } = useLocalization();
  const { memorialDate } = useMemorialSchedule();
  const remainingDayCount = countDaysBetween(useToday(), memorialDate);

  const date = formatDateTitle(memorialDate, 'weekdayDayMonth');
  const upcomingText =
    remainingDayCount === 0
      ? t('memorial.isToday')
      : t('memorial.countdown', { date, count: remainingDayCount });
  return (
    <ListSection>
      <ListRow
        icon={Sunset}
        title={t('memorial.title')}
        subtitle={remainingDayCount < 0 ? formatDateTitle(memorialDate, 'fullDate') : upcomingText}
        onPress={() => navigation.navigate('Memorial')}
      />
    </ListSection>
  );
}
