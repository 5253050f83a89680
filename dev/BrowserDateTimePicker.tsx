import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DateTimePickerProps } from '@/services/types';

/** Stands in for the native picker. The editor reads only the picked half of the result. */
export function BrowserDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  const date = format(value, 'yyyy-MM-dd');
  const isDate = mode === 'date';
  return (
    <input
      className="picker"
      aria-label={`Pick a ${mode}`}
      type={mode}
      max={isDate ? '9999-12-31' : undefined}
      defaultValue={isDate ? date : format(value, 'HH:mm')}
      onChange={({ target }) => {
        if (target.value !== '') {
          onChange(parseISO(isDate ? target.value : `${date}T${target.value}`));
        }
      }}
    />
  );
}
