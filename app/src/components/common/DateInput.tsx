import { localDate } from '@parlark/rules/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useColors } from '../../theme/theme';
import { formatDay } from '../../utils/dates';
import { ActionButton } from './ActionButton';

export interface DateInputProps {
  label: string;
  /** Dates are YYYY-MM-DD. A browser gives '' for one that is half typed. */
  value: string;
  latest: string;
  onChange: (date: string) => void;
}

const noonOn = (date: string): Date => new Date(`${date}T12:00:00`);

/** The system's own date picker. */
export function DateInput({ label, value, latest, onChange }: DateInputProps): ReactNode {
  const colors = useColors();
  const picker = {
    mode: 'date' as const,
    value: noonOn(value),
    maximumDate: noonOn(latest),
    onValueChange: (_event: unknown, picked: Date) => onChange(localDate(picked.getTime(), null)),
  };
  return Platform.OS === 'android' ? (
    <ActionButton kind="tonal" label={formatDay(value)} onPress={() => DateTimePickerAndroid.open(picker)} />
  ) : (
    <DateTimePicker {...picker} display="compact" accentColor={colors.primary} accessibilityLabel={label} />
  );
}
