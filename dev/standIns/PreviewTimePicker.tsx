import type { ReactElement } from 'react';

import type { TimePickerProps } from '@/device/timePicker';

export function PreviewTimePicker({
  value,
  label,
  night,
  onChange,
  onClose,
  Frame,
}: TimePickerProps): ReactElement {
  return (
    <Frame label={label} onAccept={() => onChange(value)} onClose={onClose}>
      <input
        type="time"
        className="time-input"
        aria-label={label}
        defaultValue={value}
        style={{ colorScheme: night ? 'dark' : 'light' }}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </Frame>
  );
}
