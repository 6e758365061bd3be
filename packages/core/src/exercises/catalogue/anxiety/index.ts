import { boxBreath } from './box-breath';
import { dropAnchor } from './drop-anchor';
import { leavesOnAStream } from './leaves-on-a-stream';
import { lookOutwards } from './look-outwards';
import { makeRoom } from './make-room';
import { smallSteps } from './small-steps';
import { testAPrediction } from './test-a-prediction';
import { weighTheEvidence } from './weigh-the-evidence';
import { worryTime } from './worry-time';
import { worstBestLikely } from './worst-best-likely';
import type { Exercise } from '../../exercise';

export const anxietyExercises: readonly Exercise[] = [
  boxBreath,
  leavesOnAStream,
  worstBestLikely,
  dropAnchor,
  worryTime,
  weighTheEvidence,
  makeRoom,
  testAPrediction,
  smallSteps,
  lookOutwards,
];
