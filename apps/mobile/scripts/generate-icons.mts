// Draws the PNG files in assets/. Run it with `npx tsx scripts/generate-icons.mts`.
import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { findChromium } from '../../../scripts/find-chromium';
import { panicGradient, panicPalette } from '../src/ui/palettes';

const ASSET_DIRECTORY = join(import.meta.dirname, '../assets');

// Each drawing is centred on the origin of a canvas that is 100 units wide.
const DEFINITIONS = `
  <linearGradient id="night" x2="0" y2="1">
    <stop stop-color="${panicGradient[0]}"/><stop offset="1" stop-color="${panicGradient[1]}"/>
  </linearGradient>
  <radialGradient id="orb" cx="35%" cy="28%" r="85%">
    <stop stop-color="#F1FBF2"/>
    <stop offset="0.55" stop-color="#A9E4D3"/>
    <stop offset="1" stop-color="#62B7B4"/>
  </radialGradient>
  <radialGradient id="glow">
    <stop offset="0.55" stop-color="#8FD6C8" stop-opacity="0.42"/>
    <stop offset="1" stop-color="#8FD6C8" stop-opacity="0"/>
  </radialGradient>`;

const BACKGROUND = '<rect x="-50" y="-50" width="100" height="100" fill="url(#night)"/>';

function drawOrb(radius: number): string {
  return `<g transform="scale(${radius / 50})">
    <circle r="50" fill="#6FD0C4" opacity="0.13"/>
    <circle r="40.5" fill="#6FD0C4" opacity="0.22"/>
    <circle r="46" fill="url(#glow)"/>
    <circle r="31" fill="url(#orb)"/>
  </g>`;
}

/** For icons of which Android reads only the alpha channel. */
function drawOrbSilhouette(radius: number): string {
  return `<g transform="scale(${radius / 50})" fill="none" stroke="#FFF">
    <circle r="48" stroke-width="4" opacity="0.5"/>
    <circle r="37" stroke-width="5" opacity="0.8"/>
    <circle r="28" fill="#FFF" stroke="none"/>
  </g>`;
}

function drawGlyph(pathData: string): string {
  return `<path d="${pathData}" fill="none" stroke="${panicPalette.primary}" stroke-width="3"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

const images = [
  { name: 'icon', size: 1024, content: BACKGROUND + drawOrb(41) },
  { name: 'adaptive-icon-background', size: 432, content: BACKGROUND },
  // A launcher's mask always keeps a circle of radius 30.
  { name: 'adaptive-icon-foreground', size: 432, content: drawOrb(28) },
  { name: 'adaptive-icon-monochrome', size: 432, content: drawOrbSilhouette(23) },
  { name: 'notification-icon', size: 96, content: drawOrbSilhouette(46) },
  { name: 'splash-light', size: 704, content: `<circle r="50" fill="url(#night)"/>${drawOrb(41)}` },
  { name: 'splash-dark', size: 704, content: drawOrb(50) },
  {
    name: 'shortcut-panic-help',
    size: 432,
    content: drawGlyph(
      'M-15-7H-2a4 4 0 1 0-3-6.6M-15 0H11a4.5 4.5 0 1 0-3.5-7.3M-15 7H3a4 4 0 1 1-3 6.6',
    ),
  },
  {
    name: 'shortcut-new-entry',
    size: 432,
    content: drawGlyph('M-14 14l2-8L6-12a4.2 4.2 0 0 1 6 6L-6 12zM3 14H14'),
  },
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { name, size, content } of images) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin: 0">
    <svg viewBox="-50 -50 100 100" display="block"><defs>${DEFINITIONS}</defs>${content}</svg>
  </body>`);
  await page.screenshot({ path: join(ASSET_DIRECTORY, `${name}.png`), omitBackground: true });
}
await browser.close();
