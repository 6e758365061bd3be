import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

export function Lighthouse(): ReactElement {
  return (
    <>
      <Path d="M180 68l-110-26v52zM180 68l110-26v52z" fill="#FFF0B8" opacity="0.8" />
      <Path d="M166 80h28l10 80h-48z" fill="#fff" />
      <Path d="M164 96h32l2 18h-36zM160 130h40l2 18h-44z" fill="#E9765B" />
      <Rect x="169" y="58" width="22" height="20" fill="#F7B955" />
      <Path d="M163 59l17-19l17 19z" fill="#22506B" />
      <Rect x="160" y="77" width="40" height="6" rx="3" fill="#22506B" />
      <Path d="M124 180q10-26 42-24h32q28 0 40 24z" fill="#22506B" />
    </>
  );
}
