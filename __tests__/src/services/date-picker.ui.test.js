import { setPlatform } from '../../../test/native-modules.js';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from '../../../src/services/date-picker.js';

const onChange = jest.fn();

afterEach(() => jest.useRealTimers());

test('shows the value at local midnight on iOS', async () => {
  await render(<DatePicker value="2027-03-01" />);

  expect(screen.root.props.date).toBe(new Date(2027, 2, 1).getTime());
});

test('reports today when it opens without a value on iOS', async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 5) });

  await render(<DatePicker value={null} onChange={onChange} />);

  expect(onChange.mock.calls).toEqual([['2027-03-05']]);
});

test('reports the local date of a selection on iOS', async () => {
  await render(<DatePicker value="2027-03-01" onChange={onChange} />);

  await fireEvent(screen.root, 'change', {
    nativeEvent: { timestamp: new Date(2027, 2, 31, 23, 59).getTime() },
  });

  expect(onChange.mock.calls).toEqual([['2027-03-31']]);
});

describe('on Android', () => {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockReturnValue();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue();

  beforeEach(() => setPlatform('android'));

  test('opens one dialog across renders with new callbacks', async () => {
    await render(<DatePicker value={null} onClose={jest.fn()} />);
    await screen.rerender(<DatePicker value={null} onClose={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('closes with the selected date', async () => {
    const onClose = jest.fn();
    await render(
      <DatePicker value={null} onChange={onChange} onClose={onClose} />,
    );

    openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 1));

    expect(onChange).toHaveBeenCalledWith('2027-03-01');
    expect(onClose).toHaveBeenCalled();
  });
});
