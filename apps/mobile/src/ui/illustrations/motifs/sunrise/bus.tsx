import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

export function Bus(): ReactElement {
  return (
    <>
      <Rect x="102" y="108" width="156" height="78" rx="20" fill="#1F6560" />
      <Rect x="102" y="156" width="156" height="7" fill="#FFF6E6" />
      <Rect x="114" y="120" width="28" height="26" rx="6" fill="#DCEDF6" />
      <Rect x="149" y="120" width="28" height="26" rx="6" fill="#DCEDF6" />
      <Rect x="184" y="120" width="28" height="26" rx="6" fill="#DCEDF6" />
      <Rect x="219" y="120" width="30" height="26" rx="8" fill="#DCEDF6" />
      <Circle cx="251" cy="171" r="4" fill="#F7B955" />
      <Circle cx="138" cy="187" r="15" fill="#3A2410" />
      <Circle cx="222" cy="187" r="15" fill="#3A2410" />
      <Circle cx="138" cy="187" r="6" fill="#FFF6E6" />
      <Circle cx="222" cy="187" r="6" fill="#FFF6E6" />
    </>
  );
}
