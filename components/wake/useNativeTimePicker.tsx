import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { formatTimeOfDay, parseTimeOfDay } from '@/domain/timeOfDay';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';

// The picker edits a date. In UTC, every time of day exists exactly once.
const REFERENCE_MIDNIGHT = Date.UTC(2000, 0, 1);

interface NativeTimePicker {
  /** Opens Android's dialog, or shows or hides `inlinePicker` on iOS. */
  togglePicker: () => void;
  inlinePicker: ReactElement | null;
}

/** `time` and the argument of `onChange` have the form "HH:mm". */
export function useNativeTimePicker(
  time: string,
  onChange: (time: string) => void,
): NativeTimePicker {
  const { uses24HourClock } = useClockTimeFormat();
  const [isInlineOpen, setIsInlineOpen] = useState(false);
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(REFERENCE_MIDNIGHT + parseTimeOfDay(time)),
    onValueChange: (_event: unknown, date: Date) => onChange(formatTimeOfDay(date.getTime())),
  } as const;

  function togglePicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock });
    } else if (Platform.OS === 'ios') {
      setIsInlineOpen(!isInlineOpen);
    }
  }

  return {
    togglePicker,
    inlinePicker: isInlineOpen ? (
      <DateTimePicker
        {...pickerProps}
        testID="native-time-picker"
        display="spinner"
        themeVariant="dark"
        style={styles.picker}
      />
    ) : null,
  };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
