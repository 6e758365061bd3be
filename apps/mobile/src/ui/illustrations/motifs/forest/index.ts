import { Backpack } from './backpack';
import { Baskets } from './baskets';
import { Bridge } from './bridge';
import { Cairn } from './cairn';
import { Campfire } from './campfire';
import { Fern } from './fern';
import { Gate } from './gate';
import { Hammock } from './hammock';
import { Mushrooms } from './mushrooms';
import { Teacup } from './teacup';

export const forestMotifs = {
  cairn: Cairn,
  backpack: Backpack,
  fern: Fern,
  gate: Gate,
  campfire: Campfire,
  hammock: Hammock,
  bridge: Bridge,
  teacup: Teacup,
  baskets: Baskets,
  mushrooms: Mushrooms,
};
