import { exerciseMotifs, type Exercise } from '@cbt/core';
import type { ReactElement } from 'react';

import { categoryLandscapes } from './landscapes';
import { motifComponents } from './motifs';
import { Sky } from './sky';

const MOTIFS_PER_CATEGORY = 10;

/** A motif in its category's landscape. The sky varies, so that neighbours in a list differ. */
export function MotifScene({
  category,
  motif,
}: Pick<Exercise, 'category' | 'motif'>): ReactElement {
  const { Landscape, skies } = categoryLandscapes[category];
  const Motif = motifComponents[motif];
  const motifIndex = exerciseMotifs.indexOf(motif) % MOTIFS_PER_CATEGORY;
  const skyColors = skies[motifIndex % skies.length] ?? skies[0];
  return (
    <>
      <Sky {...skyColors} />
      <Landscape>
        <Motif />
      </Landscape>
    </>
  );
}
