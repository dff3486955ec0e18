import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, sizes } from '@/theme/tokens';
import { Icon } from './Icon';

/** The mark of a checkbox or radio button. Its parent is the control. */
export function CheckCircle({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[layout.centered, styles.circle, isChecked && styles.checked]}>
      {isChecked && (
        <Icon icon={Check} color="onAccent" size={sizes.smallIcon} strokeWidth={2.75} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
