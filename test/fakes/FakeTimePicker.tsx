import { TextInput } from 'react-native';
import type { TimePickerProps } from '@/services/system/native-views';

/** Takes `HH:mm` as typed text, then closes as Android's dialog does. */
export function FakeTimePicker({ time, label, onTimeChange, onClose }: TimePickerProps) {
  return (
    <TextInput
      aria-label={label}
      value={time}
      onChangeText={(text) => {
        onTimeChange(text);
        onClose();
      }}
    />
  );
}
