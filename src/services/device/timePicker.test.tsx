import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { timePicker } from './timePicker';

/** Receives the props of iOS's component, or the options of Android's dialog. */
const mockShowPicker = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) => mockShowPicker(props),
  DateTimePickerAndroid: { open: (options: object) => mockShowPicker(options) },
}));

const { Picker } = timePicker;
const PROPS = { value: '19:00', is12HourClock: false, onChange: jest.fn(), onDismiss: jest.fn() };

function getNativeProps() {
  return mockShowPicker.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('is a dialog on Android and inline on iOS', () => {
  expect(timePicker.presentation).toBe(Platform.select({ android: 'dialog', ios: 'inline' }));
});

it('shows the value in a zone without clock changes', () => {
  render(<Picker {...PROPS} value="02:30" />);

  const { value, timeZoneName } = getNativeProps();
  expect(timeZoneName).toBe('UTC');
  expect(value.toISOString()).toContain('T02:30');
});

it('reports the chosen time as HH:mm on a 12-hour clock too', () => {
  render(<Picker {...PROPS} is12HourClock />);

  getNativeProps().onValueChange({}, new Date('2027-01-08T20:05:00Z'));

  expect(PROPS.onChange).toHaveBeenCalledWith('20:05');
});

it.each([
  [true, { android: { is24Hour: false }, ios: { locale: 'en-US' } }],
  [false, { android: { is24Hour: true }, ios: { locale: 'en-GB' } }],
])('selects the clock format for is12HourClock=%s', (is12HourClock, expectedProps) => {
  render(<Picker {...PROPS} is12HourClock={is12HourClock} />);

  expect(getNativeProps()).toMatchObject(Platform.select<object>(expectedProps)!);
});

it('passes a new value to the inline picker, and does not reopen the dialog', () => {
  const { rerender } = render(<Picker {...PROPS} />);

  rerender(<Picker {...PROPS} value="20:00" onChange={jest.fn()} />);

  expect(mockShowPicker).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 2);
});
