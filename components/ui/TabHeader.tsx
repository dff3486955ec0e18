import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Icon buttons. */
  children: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps) {
  return (
    <View style={[layout.row, styles.header]}>
      <View style={layout.fill}>
        <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
        <AppText role="heading" variant="pageTitle">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
