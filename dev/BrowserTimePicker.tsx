import { useState, type ReactElement } from 'react';

import { Button } from '../src/components/atoms/Button';
import { Sheet } from '../src/components/molecules/Sheet';
import { fromTimeOfDay, toTimeOfDay } from '../src/features/time/dates';
import type { TimePickerProps } from '../src/services/types';
import { radii } from '../src/theme/radii';
import { spacing } from '../src/theme/spacing';
import { useColors } from '../src/theme/themeContext';
import { typography } from '../src/theme/typography';

export function BrowserTimePicker(props: TimePickerProps): ReactElement {
  const colors = useColors();
  const [time, setTime] = useState(toTimeOfDay(props.initialTime));
  const inputStyle = {
    background: colors.surfaceMiddle,
    border: 0,
    borderRadius: radii.tile,
    color: colors.heading,
    fontFamily: typography.sheetTitle.fontFamily,
    fontSize: typography.sheetTitle.fontSize,
    padding: spacing.md,
  };
  return (
    <Sheet onClose={props.onCancel} testID="time-picker" title={props.title}>
      {dismiss => (
        <>
          <input
            aria-label={props.title}
            data-testid="time-picker-input"
            onChange={event => setTime(event.target.value)}
            style={inputStyle}
            type="time"
            value={time}
          />
          <Button
            disabled={time === ''}
            label={props.confirmLabel}
            onPress={() => dismiss().then(() => props.onConfirm(fromTimeOfDay(time)))}
            testID="time-picker-confirm"
          />
          <Button variant="tonal" label={props.cancelLabel} onPress={dismiss} />
        </>
      )}
    </Sheet>
  );
}
