import type { TimePickerProps } from '@/services/system/native-views';
import { useTheme } from '@/theme/theme-context';
import { fontFamilies, radii, spacing } from '@/theme/tokens';

export function PreviewTimePicker({ time, label, onTimeChange }: TimePickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      onChange={({ target }) => target.value && onTimeChange(target.value)}
      style={{
        alignSelf: 'center',
        margin: spacing.md,
        padding: spacing.md,
        border: 0,
        borderRadius: radii.control,
        font: `22px ${fontFamilies.medium}`,
        color: colors.textPrimary,
        background: colors.control,
        colorScheme: scheme,
      }}
    />
  );
}
