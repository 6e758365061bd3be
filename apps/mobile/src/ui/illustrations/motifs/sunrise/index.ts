import { Balloon } from './balloon';
import { Bicycle } from './bicycle';
import { Bus } from './bus';
import { Compass } from './compass';
import { Flag } from './flag';
import { Kite } from './kite';
import { Sprout } from './sprout';
import { Sunflower } from './sunflower';
import { WateringCan } from './watering-can';
import { Windmill } from './windmill';

export const sunriseMotifs = {
  sprout: Sprout,
  compass: Compass,
  kite: Kite,
  balloon: Balloon,
  windmill: Windmill,
  sunflower: Sunflower,
  bus: Bus,
  bicycle: Bicycle,
  flag: Flag,
  'watering-can': WateringCan,
};
