import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { toTimeOfDayInstant } from '@/lib/notifications/time-of-day';
import { getDevicePreferences } from '@/services/system/device-preferences';
import type { TimePickerProps } from '@/services/system/native-views';

const TIME_FORMAT = 'HH:mm';

function AndroidTimeDialog({ time, onTimeChange, onClose }: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toTimeOfDayInstant(time),
      is24Hour: getDevicePreferences().uses24HourClock,
      onValueChange(_event, instant) {
        onTimeChange(dayjs(instant).format(TIME_FORMAT));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    })
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosTimeWheel({ time, label, onTimeChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel={label}
      value={toTimeOfDayInstant(time)}
      onValueChange={(_event, instant) => onTimeChange(dayjs(instant).format(TIME_FORMAT))}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const DeviceTimePicker = Platform.OS === 'android' ? AndroidTimeDialog : IosTimeWheel;
