import type { ReactElement } from 'react';

import { Sparkle, Stroke } from '../../shapes';

export function Constellation(): ReactElement {
  return (
    <>
      <Stroke
        d="M108 112l42-34l38 18l14 38l48-14l-8-50l-54 26"
        color="#FFF3D6"
        width={2}
        opacity="0.7"
      />
      <Sparkle x={108} y={112} scale={1.2} color="#FFF3D6" />
      <Sparkle x={150} y={78} scale={1.6} color="#FFF3D6" />
      <Sparkle x={188} y={96} scale={2.1} color="#FFF3D6" />
      <Sparkle x={202} y={134} scale={1.2} color="#FFF3D6" />
      <Sparkle x={250} y={120} scale={1.3} color="#FFF3D6" />
      <Sparkle x={242} y={70} scale={1.6} color="#FFF3D6" />
    </>
  );
}
