import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { useLocalization } from '@/contexts/app-contexts';
import { formatDuration } from '@/lib/dates/duration';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { parseIntegerInRange } from '@/lib/numbers/parse-integer';
import { getTotalRanges, type TotalInput } from '@/lib/reports/declared-total';
import { layout } from '@/theme/layout';

const PARTS = ['hours', 'minutes'] as const;

interface MonthTotalFieldsProps {
  summary: MonthSummary;
  input: TotalInput;
  onChange(input: TotalInput): void;
}

export function MonthTotalFields({ summary, input, onChange }: MonthTotalFieldsProps) {
  const { t } = useTranslation();
  const { formatDateTitle } = useLocalization();
  const monthName = formatDateTitle(summary.month, 'monthYear');
  const ranges = getTotalRanges(summary.month);
  return (
    <Card style={layout.tightStack}>
      <View style={layout.spreadRow}>
        <AppText variant="heading">{monthName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary.loggedMinutes > 0
            ? t('ministry.earlierTotals.logged', {
                duration: formatDuration(summary.loggedMinutes),
              })
            : t(`roles.name.${summary.role}`)}
        </AppText>
      </View>
      <View style={[layout.row, { alignItems: 'flex-start' }]}>
        {PARTS.map((part) => (
          <View key={part} style={layout.fill}>
            <TextField
              label={t(`common.${part}`)}
              aria-label={`${monthName}, ${t(`common.${part}`)}`}
              inputMode="numeric"
              placeholder="0"
              value={input[part]}
              errorMessage={
                parseIntegerInRange(input[part], ranges[part]) === null
                  ? t('common.wholeNumberExpected', { ...ranges[part] })
                  : undefined
              }
              onChangeText={(text) => onChange({ ...input, [part]: text })}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
