import type { ReactElement } from 'react';

import { OptionList, type OptionListProps } from './OptionList';
import { Sheet } from './Sheet';

interface Props<Value> extends OptionListProps<Value> {
  description?: string;
  onClose(): void;
}

export function OptionSheet<Value extends string>({
  description,
  onClose,
  onSelect,
  ...listProps
}: Props<Value>): ReactElement {
  return (
    <Sheet
      description={description}
      onClose={onClose}
      testID="option-sheet"
      title={listProps.title}
    >
      {dismiss => (
        <OptionList
          {...listProps}
          onSelect={value => {
            onSelect(value);
            dismiss();
          }}
        />
      )}
    </Sheet>
  );
}
