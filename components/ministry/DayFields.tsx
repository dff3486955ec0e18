import HardHat from 'lucide-react-native/icons/hard-hat';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { StepperRow } from '@/components/ui/StepperRow';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/contexts/app-contexts';
import { showToast } from '@/hooks/show-toast';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useOverlay } from '@/hooks/use-overlay';
import { formatHoursAndMinutes, MINUTES_PER_HOUR } from '@/lib/dates/duration';
import {
  addMinutesToDay,
  type DayValues,
  MAX_NOTE_LENGTH,
  PLACEMENTS_RANGE,
  STUDIES_RANGE,
} from '@/lib/ministry/day-entry';
import { layout } from '@/theme/layout';
import { DurationDialog } from './DurationDialog';
import { DurationStepper } from './DurationStepper';

const STEP_MINUTES = 15;
const QUICK_ADD_MINUTES = [15, 30, 60, 120];

interface DayFieldsProps {
  values: DayValues;
  offersCredit: boolean;
  onChange(changes: Partial<DayValues>): void;
}

export function DayFields({ values, offersCredit, onChange }: DayFieldsProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  const creditDialog = useOverlay();

  const addMinutes = (deltaMinutes: number) => {
    const { minutes, isCapped } = addMinutesToDay(values.minutes, deltaMinutes);
    haptics.playSelection();
    onChange({ minutes });
    if (isCapped) showToast({ kind: 'warning', message: t('ministry.day.capped') });
  };
  const formatAmount = (minutes: number) =>
    minutes < MINUTES_PER_HOUR
      ? t('common.shortMinutes', { minutes })
      : t('common.shortHours', { hours: minutes / MINUTES_PER_HOUR });

  return (
    <>
      <Card style={layout.stack}>
        <DurationStepper
          label={t('common.hours')}
          minutes={values.minutes}
          stepMinutes={STEP_MINUTES}
          onChange={(minutes) => onChange({ minutes })}
        />
        <View style={styles.chips}>
          {QUICK_ADD_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              label={`+${formatAmount(minutes)}`}
              onPress={() => addMinutes(minutes)}
              style={[styles.chip, isCompact && fontScale > 1 && styles.halfWidth]}
            />
          ))}
        </View>
      </Card>
      <ListSection>
        <StepperRow
          icon={Newspaper}
          label={t('ministry.placements')}
          value={values.placements}
          range={PLACEMENTS_RANGE}
          onChange={(placements) => onChange({ placements })}
        />
        <StepperRow
          icon={Users}
          label={t('ministry.bibleStudies')}
          value={values.studies}
          range={STUDIES_RANGE}
          onChange={(studies) => onChange({ studies })}
        />
        {offersCredit && (
          <ListRow
            icon={isCompact ? undefined : HardHat}
            title={t('ministry.credit')}
            value={formatHoursAndMinutes(values.creditMinutes)}
            onPress={creditDialog.open}
          />
        )}
      </ListSection>
      <TextField
        multiline
        label={t('ministry.day.note')}
        placeholder={t('ministry.day.notePlaceholder')}
        value={values.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(note) => onChange({ note })}
      />
      {creditDialog.isOpen && (
        <DurationDialog
          title={t('ministry.credit')}
          message={t('ministry.day.creditHint')}
          minutes={values.creditMinutes}
          onSubmit={(creditMinutes) => onChange({ creditMinutes })}
          onClose={creditDialog.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  chip: { flexGrow: 1, paddingHorizontal: 6 },
  halfWidth: { flexBasis: '40%' },
});
