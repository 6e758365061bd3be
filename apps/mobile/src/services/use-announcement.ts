import { useEffect } from 'react';

import { useServices } from './services';

/** Has the screen reader speak `text` whenever it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  const { accessibility } = useServices();
  useEffect(() => {
    if (text) accessibility.announceText(text);
  }, [accessibility, text]);
}
