import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Stroke } from '../shapes';
import { Sky } from '../sky';

export function BackupScene(): ReactElement {
  return (
    <>
      <Sky top="#DCEDF6" horizon="#F3F1E2" />
      <Circle cx="180" cy="120" r="88" fill="#fff" opacity="0.5" />
      <Path d="M0 204q180-28 360 0v36H0z" fill="#A5D3EC" />
      <G transform="rotate(-10 160 100)">
        <Rect x="136" y="66" width="52" height="70" rx="5" fill="#fff" />
        <Stroke d="M148 82h28M148 94h20" color="#B5C8C2" width={3} />
      </G>
      <G transform="rotate(9 200 100)">
        <Rect x="176" y="72" width="50" height="66" rx="5" fill="#F7B955" />
      </G>
      <Rect x="124" y="124" width="112" height="72" rx="10" fill="#22506B" />
      <Rect x="116" y="110" width="128" height="24" rx="7" fill="#3B84AE" />
      <Circle cx="162" cy="164" r="9" fill="none" stroke="#FFF6E6" strokeWidth="5" />
      <Stroke d="M172 164h34M196 164v9M206 164v9" color="#FFF6E6" width={5} />
    </>
  );
}
