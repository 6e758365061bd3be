import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

export function Geese(): ReactElement {
  return (
    <>
      <G transform="translate(196 96) scale(1.05)">
        <Path d="M-4 0q-6-26 12-44q8 22 6 44z" fill="#7E3F52" />
        <Path d="M-46 4q30-14 62-6l26-10q10-4 14 2l10 3l-12 4l-28 12q-30 20-72-5z" fill="#572B40" />
        <Path d="M6 2q-8-30-44-40q6 28 22 44z" fill="#1F6560" />
      </G>
      <G transform="translate(124 142) scale(0.6)">
        <Path d="M-4 0q-6-26 12-44q8 22 6 44z" fill="#7E3F52" />
        <Path d="M-46 4q30-14 62-6l26-10q10-4 14 2l10 3l-12 4l-28 12q-30 20-72-5z" fill="#572B40" />
        <Path d="M6 2q-8-30-44-40q6 28 22 44z" fill="#1F6560" />
      </G>
      <G transform="translate(232 148) scale(0.5)">
        <Path d="M-4 0q-6-26 12-44q8 22 6 44z" fill="#7E3F52" />
        <Path d="M-46 4q30-14 62-6l26-10q10-4 14 2l10 3l-12 4l-28 12q-30 20-72-5z" fill="#572B40" />
        <Path d="M6 2q-8-30-44-40q6 28 22 44z" fill="#1F6560" />
      </G>
    </>
  );
}
