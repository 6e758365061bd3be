import { Crescent } from './crescent';
import { Umbrella } from './umbrella';
import { Wave } from './wave';

export const shoreMotifs = {
  wave: Wave,
  umbrella: Umbrella,
  crescent: Crescent,
};
