import { Anchor } from './anchor';
import { Bottle } from './bottle';
import { Buoy } from './buoy';
import { Lighthouse } from './lighthouse';
import { PaperBoat } from './paper-boat';
import { Sailboat } from './sailboat';
import { Scales } from './scales';
import { SteppingStones } from './stepping-stones';
import { Telescope } from './telescope';
import { Whale } from './whale';

export const seaMotifs = {
  sailboat: Sailboat,
  'paper-boat': PaperBoat,
  lighthouse: Lighthouse,
  bottle: Bottle,
  anchor: Anchor,
  'stepping-stones': SteppingStones,
  telescope: Telescope,
  buoy: Buoy,
  whale: Whale,
  scales: Scales,
};
