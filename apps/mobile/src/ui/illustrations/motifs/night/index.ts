import { Bell } from './bell';
import { Candle } from './candle';
import { Clouds } from './clouds';
import { Constellation } from './constellation';
import { Feather } from './feather';
import { Fireflies } from './fireflies';
import { Heron } from './heron';
import { Lotus } from './lotus';
import { Moon } from './moon';
import { Owl } from './owl';

export const nightMotifs = {
  moon: Moon,
  lotus: Lotus,
  owl: Owl,
  bell: Bell,
  feather: Feather,
  candle: Candle,
  clouds: Clouds,
  heron: Heron,
  fireflies: Fireflies,
  constellation: Constellation,
};
