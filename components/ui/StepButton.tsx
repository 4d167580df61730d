import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { IconName } from '@/theme';

import { IconButton } from './IconButton';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 120;

interface StepButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** Called once per tap, and repeatedly while the button is held. */
  onStep: () => void;
  variant?: 'plain' | 'glass' | 'dark';
  size?: number;
  disabled?: boolean;
}

export function StepButton({
  onStep,
  variant = 'glass',
  size = 60,
  disabled = false,
  ...buttonProps
}: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A button that becomes disabled while held may never receive `onPressOut`.
  if (disabled && isHeld) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  function startRepeating(): void {
    onStep();
    setIsHeld(true);
  }

  return (
    <IconButton
      {...buttonProps}
      variant={variant}
      size={size}
      iconSize={26}
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
