import { useState } from 'react';

export interface Overlay<Value = void> {
  isOpen: boolean;
  /** What the overlay was last opened with. It outlasts `close`, for the closing animation. */
  value: Value | undefined;
  open(value: Value): void;
  close(): void;
}

/** The state of one sheet or dialog. */
export function useOverlay<Value = void>(): Overlay<Value> {
  const [isOpen, setIsOpen] = useState(false);
  const [value, setValue] = useState<Value>();
  const open = (nextValue: Value) => {
    setValue(nextValue);
    setIsOpen(true);
  };
  const close = () => setIsOpen(false);
  return { isOpen, value, open, close };
}
