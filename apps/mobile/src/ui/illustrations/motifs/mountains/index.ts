import { Book } from './book';
import { Butterfly } from './butterfly';
import { Cabin } from './cabin';
import { CableCar } from './cable-car';
import { Geese } from './geese';
import { Lantern } from './lantern';
import { Letter } from './letter';
import { Oak } from './oak';
import { Signpost } from './signpost';
import { Tent } from './tent';

export const mountainsMotifs = {
  signpost: Signpost,
  cabin: Cabin,
  butterfly: Butterfly,
  lantern: Lantern,
  tent: Tent,
  oak: Oak,
  letter: Letter,
  book: Book,
  'cable-car': CableCar,
  geese: Geese,
};
