import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Leaf, Stroke } from '../../shapes';

export function WateringCan(): ReactElement {
  return (
    <>
      <G transform="rotate(16 160 130)">
        <Circle cx="124" cy="122" r="24" fill="none" stroke="#17504C" strokeWidth="7" />
        <Stroke d="M184 146l42-48" color="#1F6560" width={10} />
        <Path d="M214 88l24 20l6-26z" fill="#17504C" />
        <Rect x="126" y="94" width="66" height="72" rx="10" fill="#1F6560" />
        <Rect x="126" y="112" width="66" height="8" fill="#86D0C2" />
      </G>
      <Stroke d="M248 128v8M238 140v8M256 144v8" color="#3B84AE" width={4} />
      <Leaf x={246} y={200} angle={-36} scale={0.7} color="#AEDBB0" />
      <Leaf x={246} y={200} angle={32} scale={0.8} color="#6FAA7E" />
    </>
  );
}
