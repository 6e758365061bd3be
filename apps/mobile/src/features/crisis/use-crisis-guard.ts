import { detectCrisisRisk } from '@cbt/core';
import { useCallback, useRef } from 'react';

import { useOpenCrisisSheet } from './crisis-sheet-provider';

/**
 * The returned function reports whether any of `texts` signals a crisis. It opens the Crisis sheet
 * once for each such text.
 */
export function useCrisisGuard(): (...texts: string[]) => boolean {
  const openCrisisSheet = useOpenCrisisSheet();
  const handledTexts = useRef(new Set<string>());
  return useCallback(
    (...texts) => {
      const flaggedTexts = texts.filter((text) => detectCrisisRisk(text));
      if (flaggedTexts.some((text) => !handledTexts.current.has(text))) openCrisisSheet();
      flaggedTexts.forEach((text) => handledTexts.current.add(text));
      return flaggedTexts.length > 0;
    },
    [openCrisisSheet],
  );
}
