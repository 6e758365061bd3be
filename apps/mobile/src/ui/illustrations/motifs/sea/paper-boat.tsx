import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

export function PaperBoat(): ReactElement {
  return (
    <>
      <Path d="M180 78l42 66h-84z" fill="#fff" />
      <Path d="M180 78l42 66h-42z" fill="#E3ECF0" />
      <Path d="M108 122l72 20l72-20l-34 52h-76z" fill="#F7B955" />
      <Path d="M180 142l72-20l-34 52z" fill="#EBA23C" />
      <Path d="M180 142l38 32h-76z" fill="#FBD287" />
    </>
  );
}
