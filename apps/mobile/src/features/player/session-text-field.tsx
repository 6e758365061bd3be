import { MAX_SESSION_TEXT_LENGTH, validateSessionText } from '@cbt/core';
import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '../../ui/text-field';

// Longer text scrolls inside the field, which keeps the count and the error in view.
const MAX_LINES = 8;

/** The field for an answer or a note. */
export function SessionTextField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      multiline
      maxLines={MAX_LINES}
      characterLimit={MAX_SESSION_TEXT_LENGTH}
      error={validateSessionText(props.value)}
      {...props}
    />
  );
}
