import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

export function Sailboat(): ReactElement {
  return (
    <>
      <Path d="M182 66v80h-50z" fill="#fff" />
      <Path d="M188 86v60h34z" fill="#F5A67C" />
      <Path d="M134 151h92q-8 18-26 18h-42q-16 0-24-18z" fill="#22506B" />
    </>
  );
}
