import { buildEntry } from '@cbt/core/test/builders';

import { advanceTime, pressButton } from '../../support/interactions';
import { renderApp, REQUEST_DELAY_MS } from '../../support/render-app';

export const ANALYSE = 'Analyse with AI';
export const AGREE = 'I’m 18 or over and I agree';

export function renderEntry({ entry = {}, settings = {}, records = {}, ...options } = {}) {
  return renderApp({
    url: '/entry/entry',
    settings: { aiConsent: true, ...settings },
    records: { entries: [buildEntry({ id: 'entry', ...entry })], ...records },
    ...options,
  });
}

export async function runAnalysis() {
  await pressButton(ANALYSE);
  await advanceTime(REQUEST_DELAY_MS);
}
