import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

export interface SkyColors {
  top: string;
  horizon: string;
}

export function Sky({ top, horizon }: SkyColors): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="0.75" stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={240} fill={`url(#${gradientId})`} />
    </>
  );
}
