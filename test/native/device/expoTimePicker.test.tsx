import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ExpoTimePicker } from '@/device/expoTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: '07:05',
  label: 'Starts',
  language: 'nl',
  uses24HourClock: true,
  night: false,
  onChange: jest.fn(),
  onClose: jest.fn(),
  Frame: jest.fn(({ children }) => children),
};

const shown = () =>
  (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];

function dial(hour, minute) {
  const date = new Date(shown().value);
  date.setUTCHours(hour, minute);
  shown().onValueChange({}, date);
}

let picker;
beforeEach(() => {
  jest.clearAllMocks();
  picker = render(<ExpoTimePicker {...props} />);
});

test('opens at the given time', () => {
  const { mode, value, timeZoneName } = shown();

  expect({ mode, timeZoneName }).toEqual({ mode: 'time', timeZoneName: 'UTC' });
  expect([value.getUTCHours(), value.getUTCMinutes()]).toEqual([7, 5]);
});

test.each([
  [0, 0, '00:00'],
  [2, 30, '02:30'],
  [19, 5, '19:05'],
])('gives hour %i, minute %i as %s', (hour, minute, time) => {
  dial(hour, minute);

  expect(props.onChange.mock.calls).toEqual([[time]]);
});

test.each([
  [true, { android: { is24Hour: true }, ios: { locale: 'nl_GB' } }],
  [false, { android: { is24Hour: false }, ios: { locale: 'nl_US' } }],
])('follows a 24-hour setting of %s', (uses24HourClock, expected) => {
  render(<ExpoTimePicker {...props} uses24HourClock={uses24HourClock} />);

  expect(shown()).toMatchObject(expected[Platform.OS]);
});

if (Platform.OS === 'android') {
  test('opens its dialog once, and answers to the latest render', () => {
    const onChange = jest.fn();
    picker.rerender(<ExpoTimePicker {...props} onChange={onChange} />);

    dial(8, 0);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onChange).toHaveBeenCalledWith('08:00');
    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.Frame).not.toHaveBeenCalled();
  });

  test.each(['onDismiss', 'onError'])('closes with no change after %s', (event) => {
    shown()[event]();

    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('takes its dialog along when it unmounts', () => {
    picker.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
} else {
  test("is a spinner in the app's own dialog, which stays open while it turns", () => {
    dial(8, 0);

    expect(shown().display).toBe('spinner');
    expect(props.Frame.mock.lastCall[0]).toMatchObject({ label: 'Starts', onClose: props.onClose });
    expect(props.onClose).not.toHaveBeenCalled();
  });

  test('turns dark at night', () => {
    expect(shown().themeVariant).toBe('light');

    picker.rerender(<ExpoTimePicker {...props} night />);

    expect(shown().themeVariant).toBe('dark');
  });
}
