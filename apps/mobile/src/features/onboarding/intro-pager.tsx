import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { introCards } from './intro-cards';
import { useReduceMotion } from '../../services/use-device-state';
import { Illustration } from '../../ui/illustrations/illustration';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radii, SCREEN_MARGIN, spacing } from '../../ui/tokens';

export interface IntroPagerProps {
  cardIndex: number;
  onChangeIndex: (cardIndex: number) => void;
}

/** The window height that the text and the buttons need. The picture takes the rest. */
const RESERVED_HEIGHT = 368;
const MAX_PICTURE_HEIGHT_RATIO = 0.54;

export function IntroPager({ cardIndex, onChangeIndex }: IntroPagerProps): ReactElement {
  const windowSize = useWindowDimensions();
  const reduceMotion = useReduceMotion();
  const [width, setWidth] = useState(windowSize.width);
  const scrollRef = useRef<ScrollView>(null);
  const visibleIndex = useRef(cardIndex);
  const availableHeight = windowSize.height - RESERVED_HEIGHT;
  const pictureHeight = Math.min(availableHeight, windowSize.height * MAX_PICTURE_HEIGHT_RATIO);
  const pictureStyle = { height: pictureHeight, marginBottom: availableHeight - pictureHeight };

  useEffect(() => {
    if (visibleIndex.current !== cardIndex)
      scrollRef.current?.scrollTo({ x: cardIndex * width, animated: !reduceMotion });
  }, [cardIndex, width, reduceMotion]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // A resize also moves the offset, before the pages have taken the new width.
    const pageWidth = nativeEvent.contentSize.width / introCards.length;
    if (pageWidth === 0 || Math.abs(pageWidth - nativeEvent.layoutMeasurement.width) > 1) return;
    // Movement away from `cardIndex` is a swipe. Movement towards it comes from `scrollTo`.
    const wasAtCardIndex = visibleIndex.current === cardIndex;
    visibleIndex.current = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (wasAtCardIndex) onChangeIndex(visibleIndex.current);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      bounces={false}
      tabIndex={0}
      accessible={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onScrollBeginDrag={() => onChangeIndex(visibleIndex.current)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: cardIndex * width, animated: false })
      }
    >
      {introCards.map(({ scene, title, text }, index) => (
        <View key={scene} aria-hidden={index !== cardIndex} style={{ width }}>
          <Illustration scene={scene} style={[styles.picture, pictureStyle]} />
          <Column gap="md" justify="center" style={styles.text}>
            <Text variant="title" align="center">
              {title}
            </Text>
            <Text variant="lead" color="textSecondary" align="center">
              {text}
            </Text>
          </Column>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picture: {
    minHeight: 160,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  text: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.lg },
});
