import type { FocusArea } from '../../exercises';
import type { Programme } from '../programme';
import { anxietyProgramme } from './anxiety';
import { changeProgramme } from './change';
import { mindfulnessProgramme } from './mindfulness';
import { motivationProgramme } from './motivation';
import { stressProgramme } from './stress';

export const programmes: Record<FocusArea, Programme> = {
  anxiety: anxietyProgramme,
  stress: stressProgramme,
  motivation: motivationProgramme,
  change: changeProgramme,
  mindfulness: mindfulnessProgramme,
};
