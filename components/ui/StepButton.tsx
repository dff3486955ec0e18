import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/app-contexts';
import { clampNumber } from '@/lib/numbers/arithmetic';
import type { IntegerRange } from '@/lib/numbers/parse-integer';
import { IconButton } from './IconButton';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 120;

interface StepButtonProps {
  /** The name of the value, such as "Placements". */
  label: string;
  value: number;
  /** Negative for the button that decreases. */
  step: number;
  range: IntegerRange;
  onChange(value: number): void;
  size?: number;
}

/** One side of a stepper. Repeats while held. */
export function StepButton({ label, value, step, range, onChange, size }: StepButtonProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const nextValue = clampNumber(value + step, range.minimum, range.maximum);
  const isAtLimit = step > 0 ? nextValue <= value : nextValue >= value;
  // A button that becomes disabled under the finger may never report the release.
  if (isHeld && isAtLimit) setIsHeld(false);

  const applyStep = () => {
    haptics.playSelection();
    onChange(nextValue);
  };
  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (!isHeld) return;
    repeatStep();
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <IconButton
      icon={step > 0 ? Plus : Minus}
      label={t(step > 0 ? 'common.increase' : 'common.decrease', { label })}
      variant="filled"
      size={size}
      disabled={isAtLimit}
      delayLongPress={HOLD_DELAY_MS}
      onPress={applyStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
