import type { ImportError } from '@cbt/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

const INITIAL_ERROR_COUNT = 3;
const ERROR_PAGE_SIZE = 50;

export function ImportErrorList({ errors }: { errors: ImportError[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ERROR_COUNT);
  const hiddenCount = errors.length - visibleCount;
  return (
    <ListGroup title="Left out, to fix and import later">
      {errors.slice(0, visibleCount).map(({ rowNumber, message }) => (
        <Text key={rowNumber} variant="caption" style={{ paddingVertical: spacing.md }}>
          {message}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title="Show more"
          value={hiddenCount.toLocaleString('en-GB')}
          trailingIcon={ChevronDown}
          onPress={() => setVisibleCount(visibleCount + ERROR_PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
