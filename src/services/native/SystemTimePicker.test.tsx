import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { ColorSchemeContext } from '../../theme/themeContext';
import { SystemTimePicker } from './SystemTimePicker';

const props = {
  title: 'Pagi bermula',
  confirmLabel: 'Simpan',
  cancelLabel: 'Batal',
  is24Hour: true,
  initialTime: new Date('2027-01-10T03:00'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function turnWheel(time) {
  const nativeEvent = { timestamp: new Date(time).getTime(), utcOffset: 480 };
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent });
}

// react-native-modal-datetime-picker passes the deprecated `onChange` prop to the native picker.
beforeAll(() => {
  const printWarning = console.warn;
  jest.spyOn(console, 'warn').mockImplementation(message => {
    if (!String(message).includes('`onChange` is deprecated')) {
      printWarning(message);
    }
  });
});

beforeEach(() => jest.useFakeTimers());

test('opens on the initial time', () => {
  render(<SystemTimePicker {...props} />);

  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
    mode: 'time',
    is24Hour: true,
    value: new Date('2027-01-10T03:00'),
  });
});

test('confirms the chosen time', () => {
  render(<SystemTimePicker {...props} />);

  turnWheel('2027-01-10T04:30');
  fireEvent.press(screen.getByText('Simpan'));

  expect(props.onConfirm).toHaveBeenCalledWith(new Date('2027-01-10T04:30'));
});

test('cancels without confirming', () => {
  render(<SystemTimePicker {...props} />);

  fireEvent.press(screen.getByText('Batal'));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('follows the dark theme of the app', () => {
  render(
    <ColorSchemeContext value="dark">
      <SystemTimePicker {...props} />
    </ColorSchemeContext>,
  );

  expect(screen.UNSAFE_getByType(DateTimePickerModal).props.isDarkModeEnabled).toBe(true);
});
