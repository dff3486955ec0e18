import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';

export function SectionLabel({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={[layout.spreadRow, { marginTop: spacing.sm }]}>
      <AppText role="heading" variant="smallStrong" color="textSecondary">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}
