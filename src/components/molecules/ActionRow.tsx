import type { ReactElement } from 'react';

import { Icon } from '../atoms/Icon';
import { ChevronRightIcon } from '../atoms/icons';
import { PressableScale } from '../atoms/PressableScale';
import { Row, type RowProps } from './Row';

interface Props extends RowProps {
  onPress(): void;
  hasChevron?: boolean;
  testID?: string;
}

export function ActionRow({ onPress, hasChevron = true, testID, ...row }: Props): ReactElement {
  const label = [row.label, row.value, row.description].filter(Boolean).join(', ');
  return (
    <PressableScale label={label} onPress={onPress} testID={testID}>
      <Row {...row}>
        {hasChevron && <Icon glyph={ChevronRightIcon} color="textSecondary" size={18} />}
      </Row>
    </PressableScale>
  );
}
