import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { useLocalization } from '@/contexts/app-contexts';
import type { IsoMonth } from '@/lib/dates/calendar';
import { formatDuration } from '@/lib/dates/duration';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { formatCounts } from '@/lib/ministry/progress-text';
import { inheritLineHeight, layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/tokens';

interface MonthRowProps {
  summary: MonthSummary;
  onPress(month: IsoMonth): void;
}

export function MonthRow({ summary, onPress }: MonthRowProps) {
  const { t } = useTranslation();
  const { formatDateTitle } = useLocalization();
  const { progress, hasRoleOverride } = summary;

  return (
    <PressableOpacity
      accessibilityHint={progress.isReached ? t('ministry.goal.reached') : undefined}
      onPress={() => onPress(summary.month)}
      style={[layout.row, { paddingVertical: 10 }]}
    >
      <View style={layout.fill}>
        <View style={layout.spreadRow}>
          <View style={[layout.row, { gap: 6 }]}>
            <AppText variant="bodyMedium">{formatDateTitle(summary.month, 'month')}</AppText>
            {progress.isReached && (
              <Icon icon={CircleCheck} color="success" size={sizes.smallIcon} />
            )}
          </View>
          <AppText variant="figureSmall">
            {formatDuration(progress.countedMinutes)}
            {progress.hasGoal && (
              <AppText variant="small" color="textSecondary" style={inheritLineHeight}>
                {` / ${t('common.shortHours', { hours: progress.goalHours })}`}
              </AppText>
            )}
          </AppText>
        </View>
        <View style={[layout.spreadRow, { columnGap: spacing.md }]}>
          <AppText
            variant={hasRoleOverride ? 'captionStrong' : 'caption'}
            color={hasRoleOverride ? 'accentText' : 'textSecondary'}
          >
            {t(`roles.name.${summary.role}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={layout.shrink}>
            {formatCounts(summary, t)}
          </AppText>
        </View>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </PressableOpacity>
  );
}
