import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { layout } from '@/theme/layout';
import type { TextVariant } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PeriodPickerProps {
  unit: 'month' | 'year';
  title: string;
  titleVariant?: TextVariant;
  isAtEnd?: boolean;
  onStep(step: -1 | 1): void;
}

/** A month or a year between a previous and a next button. */
export function PeriodPicker({
  unit,
  title,
  titleVariant = 'sectionTitle',
  isAtEnd,
  onStep,
}: PeriodPickerProps) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <View style={layout.row}>
      <IconButton
        icon={ChevronLeft}
        label={t(`common.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <AppText variant={titleVariant} align="center" style={layout.fill}>
        {title}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t(`common.next.${unit}`)}
        disabled={isAtEnd}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
