import type { ReactElement } from 'react';

import { Leaf, Stroke } from '../../shapes';

export function Fern(): ReactElement {
  return (
    <>
      <Stroke d="M176 200q-6-60 10-104" color="#2F6B50" width={4} />
      <Leaf x={175} y={182} angle={-72} scale={1.2} color="#2F6B50" />
      <Leaf x={175} y={182} angle={70} scale={1.2} color="#1F6560" />
      <Leaf x={175} y={152} angle={-58} scale={1.05} color="#4E9069" />
      <Leaf x={175} y={152} angle={66} scale={1.05} color="#2F6B50" />
      <Leaf x={179} y={124} angle={-44} scale={0.85} color="#6FAA7E" />
      <Leaf x={179} y={124} angle={64} scale={0.85} color="#4E9069" />
      <Leaf x={185} y={100} angle={16} scale={0.9} color="#6FAA7E" />
    </>
  );
}
