import { createPracticeSession, type PracticeSession } from '@cbt/core';
import { TEST_NOW } from '@cbt/core/test/builders';

import { renderApp, type RenderAppOptions } from '../../support/render-app';

export const PLAYER_URL = '/exercise/anx-box-breath/play';
export const INPUT_LABEL = 'How it felt afterwards';

/** Box breathing has one step of each kind. Its timer lasts 20 seconds. */
export const stepIndexes = { text: 0, choice: 1, breathing: 2, timer: 3, input: 4, summary: 5 };

/** Opens Box breathing at a page, by resuming a session that was left there. */
export function openPlayerAt(
  page: keyof typeof stepIndexes,
  { session, ...options }: RenderAppOptions & { session?: Partial<PracticeSession> } = {},
) {
  const startedSession = createPracticeSession('anx-box-breath', TEST_NOW);
  const sessions = [{ ...startedSession, stepIndex: stepIndexes[page], ...session }];
  return renderApp({ url: PLAYER_URL, records: { sessions }, ...options });
}
