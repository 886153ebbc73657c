import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { TimePickerProps } from './timePicker';

// The pickers deal in dates. On a fixed day in UTC, no summer time or change of zone can shift the hour.
const TIME_ZONE = 'UTC';
const toDate = (time: string): Date => new Date(`2000-01-01T${time}:00Z`);
const toTime = (date: Date): string => date.toISOString().slice(11, 16);

function AndroidDialog({ value, uses24HourClock, onChange, onClose }: TimePickerProps): null {
  const close = useEffectEvent(onClose);
  const choose = useEffectEvent((date: Date) => {
    onChange(toTime(date));
    onClose();
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toDate(value),
      timeZoneName: TIME_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => choose(date),
      onDismiss: () => close(),
      onError: () => close(),
    }),
  );

  // Opened once: opening it again on a render would undo what the parent has dialled so far.
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

function IosSpinner(props: TimePickerProps): ReactElement {
  const { value, label, language, uses24HourClock, night, onChange, onClose, Frame } = props;
  return (
    <Frame label={label} onAccept={() => onChange(value)} onClose={onClose}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={toDate(value)}
        timeZoneName={TIME_ZONE}
        // iOS has no 24-hour switch: the locale's region decides.
        locale={`${language}_${uses24HourClock ? 'GB' : 'US'}`}
        themeVariant={night ? 'dark' : 'light'}
        onValueChange={(_event, date) => onChange(toTime(date))}
        style={styles.spinner}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });

export const ExpoTimePicker: ComponentType<TimePickerProps> =
  Platform.OS === 'android' ? AndroidDialog : IosSpinner;
