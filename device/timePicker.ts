import type { ComponentType, PropsWithChildren } from 'react';

/** The picker is open for as long as it is mounted. */
export interface TimePickerProps {
  /** "HH:mm", as is the time given to `onChange`. */
  value: string;
  label: string;
  language: string;
  uses24HourClock: boolean;
  night: boolean;
  onChange: (time: string) => void;
  onClose: () => void;
  /** The app's own dialog, with its OK button, for a picker that brings no dialog itself. */
  Frame: ComponentType<PropsWithChildren<{ label: string; onAccept: () => void; onClose: () => void }>>;
}
