import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';

export interface StepperProps {
  /** In lower case: the buttons are named "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
  /** Drawn between the buttons in place of the value. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step,
  format = String,
  onChange,
  children,
}: StepperProps): ReactElement {
  return (
    <Row gap="md">
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      {children ?? (
        <AppText variant="heading" aria-live="polite" centered fill>
          {format(value)}
        </AppText>
      )}
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
