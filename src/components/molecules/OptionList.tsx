import type { ReactElement } from 'react';

import { Icon } from '../atoms/Icon';
import { CheckIcon } from '../atoms/icons';
import { PressableScale } from '../atoms/PressableScale';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import type { Option } from './SegmentedControl';

export interface OptionListProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
}

export function OptionList<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  return (
    <RowGroup aria-label={title} role="radiogroup">
      {options.map(({ value, label, description }) => (
        <PressableScale
          key={value}
          aria-checked={value === selectedValue}
          label={description ? `${label}, ${description}` : label}
          onPress={() => onSelect(value)}
          role="radio"
          testID={`option-${value}`}
        >
          <Row
            color={value === selectedValue ? 'heading' : undefined}
            description={description}
            label={label}
          >
            {value === selectedValue && <Icon glyph={CheckIcon} />}
          </Row>
        </PressableScale>
      ))}
    </RowGroup>
  );
}
