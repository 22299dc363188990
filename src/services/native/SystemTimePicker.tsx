import { useContext, type ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { ColorSchemeContext, useColors } from '../../theme/themeContext';
import type { TimePickerProps } from '../types';

export function SystemTimePicker(props: TimePickerProps): ReactElement {
  const colorScheme = useContext(ColorSchemeContext);
  return (
    <DateTimePickerModal
      buttonTextColorIOS={useColors().heading}
      cancelTextIOS={props.cancelLabel}
      confirmTextIOS={props.confirmLabel}
      date={props.initialTime}
      is24Hour={props.is24Hour}
      isDarkModeEnabled={colorScheme === 'dark'}
      isVisible
      mode="time"
      negativeButton={{ label: props.cancelLabel }}
      onCancel={props.onCancel}
      onConfirm={props.onConfirm}
      positiveButton={{ label: props.confirmLabel }}
    />
  );
}
