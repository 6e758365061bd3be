import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';

interface AutoScrollProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'onLayout' | 'onContentSizeChange'
> {
  ref: RefObject<FlashListRef<string> | null>;
}

const END_THRESHOLD = 48;

/**
 * Returns list props that keep the end in view until the user scrolls up, and again whenever
 * they send a message. FlashList 2.0's own autoscroll skips growth within 100 ms of a scroll event.
 */
export function useAutoScroll(lastUserMessageId: string | undefined): AutoScrollProps {
  const ref = useRef<FlashListRef<string>>(null);
  const isEnabled = useRef(true);
  const previousViewport = useRef({ offset: 0, height: 0 });

  const scrollToEnd = useCallback(() => {
    // FlashList's own scrollToEnd throws from a timer if the list has unmounted meanwhile.
    if (isEnabled.current) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  useEffect(() => {
    isEnabled.current = true;
    scrollToEnd();
  }, [lastUserMessageId, scrollToEnd]);

  return {
    ref,
    onLayout: scrollToEnd,
    onContentSizeChange: scrollToEnd,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const viewport = { offset: contentOffset.y, height: layoutMeasurement.height };
      const distanceFromEnd = contentSize.height - viewport.height - viewport.offset;
      // The offset also falls when the keyboard closes, which changes the height.
      const hasScrolledUp =
        viewport.offset < previousViewport.current.offset &&
        viewport.height === previousViewport.current.height;
      if (distanceFromEnd <= END_THRESHOLD) isEnabled.current = true;
      else if (hasScrolledUp) isEnabled.current = false;
      previousViewport.current = viewport;
    },
  };
}
