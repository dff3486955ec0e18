import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Coin } from '@/components/ui/Coin';
import { useIsCompact } from '@/hooks/use-is-compact';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

interface PromptCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isTinted?: boolean;
  /** A button or a progress bar below the text. */
  children: ReactNode;
}

export function PromptCard({ icon, title, message, isTinted, children }: PromptCardProps) {
  const isCompact = useIsCompact();
  return (
    <Card isTinted={isTinted} style={styles.card}>
      <View style={[layout.row, styles.summary]}>
        {!isCompact && <Coin icon={icon} size={56} />}
        <View style={layout.fill}>
          <AppText role="heading" variant="sectionTitle">
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg }, summary: { gap: spacing.md } });
