import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { AndroidDatePicker } from '@/services/date-picker/AndroidDatePicker';
import { DatePicker } from '@/services/date-picker/DatePicker';

const INITIAL_DATE = new Date(2027, 2, 10, 9);
const SELECTED_DATE = new Date(2027, 2, 17, 9);

const props = {
  isVisible: true,
  mode: 'date',
  value: INITIAL_DATE,
  accessibilityLabel: 'Date',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
  renderSheet: ({ picker, onConfirm, onCancel }) => (
    <>
      {picker}
      <Button title="Done" onPress={onConfirm} />
      <Button title="Cancel" onPress={onCancel} />
    </>
  ),
};

const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

function closeSheet(selectedDate, buttonName) {
  fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, selectedDate);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

const picker = Platform.select({
  ios: {
    confirm: (date) => closeSheet(date, 'Done'),
    cancel: (date) => closeSheet(date, 'Cancel'),
    getValue: () => screen.getByLabelText('Date').props.value,
  },
  android: {
    confirm: (date) => getDialogOptions().onValueChange({}, date),
    cancel: () => getDialogOptions().onDismiss(),
    getValue: () => getDialogOptions().value,
  },
});

it('reports the confirmed date once', () => {
  render(<DatePicker {...props} />);

  picker.confirm(SELECTED_DATE);

  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

it('reports a cancellation and no date', () => {
  render(<DatePicker {...props} />);

  picker.cancel(SELECTED_DATE);

  expect([props.onCancel.mock.calls, props.onConfirm.mock.calls]).toEqual([[[]], []]);
});

it('reopens at the current value after a cancellation', () => {
  render(<DatePicker {...props} />);
  picker.cancel(SELECTED_DATE);

  screen.rerender(<DatePicker {...props} isVisible={false} />);
  screen.rerender(<DatePicker {...props} />);

  expect(picker.getValue()).toEqual(INITIAL_DATE);
});

describe('the Android dialog', () => {
  it('stays closed while isVisible is false', () => {
    render(<AndroidDatePicker {...props} isVisible={false} />);

    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });

  it('is not reset when its parent renders again', () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} value={new Date()} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes when its screen unmounts', () => {
    render(<AndroidDatePicker {...props} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
