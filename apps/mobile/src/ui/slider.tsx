import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useColors } from './theme';
import { MIN_TOUCH_SIZE, radii } from './tokens';
import { useHaptics } from './use-haptics';

export interface SliderProps {
  /** The accessible name. */
  label: string;
  /** `undefined` is "not rated", a state that the platforms' sliders lack. */
  value: number | undefined;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
}

const THUMB_SIZE = 28;
const DRAG_THRESHOLD = 6;
const accessibilityActions = [{ name: 'increment' }, { name: 'decrement' }];

/** Set by dragging, by a tap anywhere on the track, or by a screen reader's adjust gesture. */
export function Slider({ label, value, maximum, step = 1, onChange }: SliderProps): ReactElement {
  const colors = useColors();
  const playCue = useHaptics();
  const [width, setWidth] = useState(0);
  const isSet = value !== undefined;
  const thumbValue = value ?? maximum / 2;
  const travel = Math.max(1, width - THUMB_SIZE);
  const thumbOffset = (thumbValue / maximum) * travel;

  function changeValue(rawValue: number): void {
    const nextValue = Math.min(maximum, Math.max(0, Math.round(rawValue / step) * step));
    if (nextValue === value) return;
    playCue('selection');
    onChange(nextValue);
  }

  function handleTouch({ x }: { x: number }): void {
    changeValue(((x - THUMB_SIZE / 2) / travel) * maximum);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'increment' ? step : -step;
    changeValue(isSet ? value + offset : thumbValue);
  }

  // The drag starts only on horizontal movement, so that scrolling past never changes a rating.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(handleTouch),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * DRAG_THRESHOLD)
      .maxDuration(5000)
      .onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maximum}
        aria-valuenow={thumbValue}
        aria-valuetext={isSet ? `${value} out of ${maximum}` : 'Not rated'}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.touchArea}
      >
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          {isSet && (
            <View
              style={[
                styles.track,
                { width: thumbOffset + THUMB_SIZE / 2, backgroundColor: colors.primary },
              ]}
            />
          )}
        </View>
        <View
          style={[
            styles.thumb,
            { left: thumbOffset },
            isSet
              ? [styles.setThumb, { backgroundColor: colors.thumb }]
              : [
                  styles.unsetThumb,
                  { borderColor: colors.textSecondary, backgroundColor: colors.background },
                ],
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 8, borderRadius: radii.pill },
  thumb: { position: 'absolute', width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
  setThumb: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)' },
  unsetThumb: { borderWidth: 2 },
});
