import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { RadioRow } from '@/components/ui/RadioRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StepperRow } from '@/components/ui/StepperRow';
import { useLocalization } from '@/contexts/app-contexts';
import type { PlanDraft } from '@/hooks/reading/use-plan';
import { getBookName } from '@/lib/reading/books';
import {
  getPlanBookOrder,
  MAX_PLAN_LENGTH_DAYS,
  MIN_PLAN_LENGTH_DAYS,
  PLAN_TYPES,
  PRESET_PLAN_LENGTH_DAYS,
} from '@/lib/reading/plan';
import { layout } from '@/theme/layout';

const LENGTH_RANGE = { minimum: MIN_PLAN_LENGTH_DAYS, maximum: MAX_PLAN_LENGTH_DAYS };
const CUSTOM_LENGTH = 'custom';
const LISTED_BOOK_COUNT = 3;

interface LengthFieldsProps {
  lengthDays: number;
  onChange(lengthDays: number): void;
}

function LengthFields({ lengthDays, onChange }: LengthFieldsProps) {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(
    !PRESET_PLAN_LENGTH_DAYS.some((days) => days === lengthDays)
  );
  const presetOptions = PRESET_PLAN_LENGTH_DAYS.map((value, index) => ({
    value,
    label: t('reading.plan.yearCount', { count: index + 1 }),
  }));
  return (
    <View style={layout.tightStack}>
      <SectionLabel title={t('reading.plan.length')} />
      <SegmentedControl<number | typeof CUSTOM_LENGTH>
        label={t('reading.plan.length')}
        options={[
          ...presetOptions,
          { value: CUSTOM_LENGTH, label: t('reading.plan.customLength') },
        ]}
        selectedValue={isCustom ? CUSTOM_LENGTH : lengthDays}
        onSelect={(value) => {
          setIsCustom(value === CUSTOM_LENGTH);
          if (value !== CUSTOM_LENGTH) onChange(value);
        }}
      />
      {isCustom && (
        <ListSection>
          <StepperRow
            icon={CalendarDays}
            label={t('reading.plan.days')}
            value={lengthDays}
            range={LENGTH_RANGE}
            onChange={onChange}
          />
        </ListSection>
      )}
    </View>
  );
}

export function PlanFields({ draft }: { draft: PlanDraft }) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const { choices, changeChoices, openBookOrder } = draft;
  const firstBookNames = getPlanBookOrder(choices)
    .slice(0, LISTED_BOOK_COUNT)
    .map((bookCode) => getBookName(bookCode, locale));
  return (
    <>
      <View role="radiogroup" aria-label={t('reading.plan.title')}>
        <ListSection>
          {PLAN_TYPES.map((type) => (
            <RadioRow
              key={type}
              title={t(`reading.plan.name.${type}`)}
              subtitle={t(`reading.plan.description.${type}`)}
              isSelected={type === choices.type}
              onSelect={() => changeChoices({ type })}
            />
          ))}
        </ListSection>
      </View>
      {choices.type === 'custom' && (
        <ListSection>
          <ListRow
            icon={ListOrdered}
            title={t('reading.order.title')}
            subtitle={`${firstBookNames.join(', ')} …`}
            onPress={openBookOrder}
          />
        </ListSection>
      )}
      {choices.type !== 'free' && (
        <LengthFields
          lengthDays={choices.lengthDays}
          onChange={(lengthDays) => changeChoices({ lengthDays })}
        />
      )}
    </>
  );
}
