import type { ReactElement } from 'react';

/** Horizontal pages that fill their parent. `pageIndex` is controlled. */
export interface PagerProps {
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  children: ReactElement[];
}

/** The platform's control for a time of day, shown while mounted. Times are `HH:mm`. */
export interface TimePickerProps {
  time: string;
  label: string;
  onTimeChange(time: string): void;
  /** Called by a control that closes itself, as Android's dialog does. */
  onClose(): void;
}
