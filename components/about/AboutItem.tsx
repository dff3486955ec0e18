import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

interface AboutItemProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

/** A row of a `ListSection` with a paragraph. It takes focus, so that a keyboard can scroll to it. */
export function AboutItem({ icon, title, text }: AboutItemProps) {
  return (
    <View accessible tabIndex={0} style={styles.item}>
      <View style={styles.icon}>
        <Icon icon={icon} color="accentText" />
      </View>
      <View style={layout.fill}>
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  icon: { paddingTop: 2 },
});
