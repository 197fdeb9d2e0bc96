import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// Both conversions use local time, so the date does not shift with the time zone.
const parseDate = value => (value ? parseISO(value) : startOfToday());
const formatDate = date => lightFormat(date, 'yyyy-MM-dd');

function InlineCalendar({ value, onChange, colorScheme, accentColor }) {
  // UIDatePicker always has a selection and reports no tap on it, so today
  // becomes the value as soon as the calendar shows it as selected.
  const reportInitialDate = useEffectEvent(() => {
    if (!value) {
      onChange(formatDate(startOfToday()));
    }
  });
  useEffect(() => reportInitialDate(), []);
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseDate(value)}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(formatDate(date))}
    />
  );
}

// The library's Android component reopens its dialog whenever a callback prop changes.
function CalendarDialog({ value, onChange, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseDate(value),
      onValueChange(event, date) {
        onChange(formatDate(date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

export function DatePicker(props) {
  return Platform.OS === 'ios' ? (
    <InlineCalendar {...props} />
  ) : (
    <CalendarDialog {...props} />
  );
}
