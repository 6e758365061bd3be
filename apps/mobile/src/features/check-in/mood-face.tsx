import type { CheckInMood } from '@cbt/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

interface FaceDrawing {
  skinColor: string;
  shadeColor: string;
  lineColor: string;
  /** Replaces the round, open eyes. */
  closedEyesPath?: string;
  mouthPath: string;
  isMouthOpen?: boolean;
}

// Like the illustrations, the faces keep their own colours in both themes.
const drawings: Record<CheckInMood, FaceDrawing> = {
  1: {
    skinColor: '#BDB4EA',
    shadeColor: '#A69CDE',
    lineColor: '#2E2A66',
    closedEyesPath: 'M12.5 22.5q4.5 1 7-3M35.5 22.5q-4.5 1-7-3',
    mouthPath: 'M18 33.5q6-7 12 0',
  },
  2: {
    skinColor: '#AFD8EC',
    shadeColor: '#92C6E1',
    lineColor: '#1B4661',
    mouthPath: 'M19 32q5-4 10 0',
  },
  3: {
    skinColor: '#C2E2BA',
    shadeColor: '#A6D2A3',
    lineColor: '#23513C',
    mouthPath: 'M19.5 30.5h9',
  },
  4: {
    skinColor: '#FDE19E',
    shadeColor: '#F9CE77',
    lineColor: '#6E3F10',
    mouthPath: 'M18.5 29q5.5 5.5 11 0',
  },
  5: {
    skinColor: '#FBC19B',
    shadeColor: '#F6A87E',
    lineColor: '#70301F',
    closedEyesPath: 'M13.5 22q3.2-5 6.4 0M28.1 22q3.2-5 6.4 0',
    mouthPath: 'M18.5 28h11a5.5 6 0 0 1-11 0z',
    isMouthOpen: true,
  },
};

export function getMoodColor(mood: CheckInMood): string {
  return drawings[mood].shadeColor;
}

/** Decorative: the control or text beside it names the mood. */
export function MoodFace({ mood, size }: { mood: CheckInMood; size: number }): ReactElement {
  const { skinColor, shadeColor, lineColor, closedEyesPath, mouthPath, isMouthOpen } =
    drawings[mood];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={skinColor} />
        <Path d="M4.8 38.4A26 26 0 0 0 47 17.3A24 24 0 0 1 4.8 38.4z" fill={shadeColor} />
        <G fill="#F0806F" opacity={0.3}>
          <Ellipse cx={11} cy={27.5} rx={3.6} ry={2.4} />
          <Ellipse cx={37} cy={27.5} rx={3.6} ry={2.4} />
        </G>
        {closedEyesPath === undefined && (
          <G fill={lineColor}>
            <Ellipse cx={17} cy={21} rx={2} ry={2.5} />
            <Ellipse cx={31} cy={21} rx={2} ry={2.5} />
          </G>
        )}
        <G stroke={lineColor} strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round">
          {closedEyesPath !== undefined && <Path d={closedEyesPath} fill="none" />}
          <Path d={mouthPath} fill={isMouthOpen ? lineColor : 'none'} />
        </G>
      </Svg>
    </View>
  );
}
