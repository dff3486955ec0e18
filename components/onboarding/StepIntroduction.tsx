import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Coin } from '@/components/ui/Coin';
import { useIsCompact } from '@/hooks/use-is-compact';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

interface StepIntroductionProps {
  /** Left out on a step whose fields need the room. */
  icon?: LucideIcon;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, title, message }: StepIntroductionProps) {
  const isCompact = useIsCompact();
  return (
    <View style={[layout.tightStack, { marginVertical: isCompact ? 0 : spacing.sm }]}>
      {icon && !isCompact && (
        <View style={{ marginBottom: spacing.md }}>
          <Coin icon={icon} />
        </View>
      )}
      <AppText role="heading" variant="pageTitle">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}
