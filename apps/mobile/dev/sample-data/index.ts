import { SAFETY_PLAN_ID } from '@cbt/core';

import type { Seed } from '../seed-records';
import { createSampleChats } from './chats';
import { createSampleCheckIns } from './check-ins';
import { createSampleJournal } from './journal';
import { getPastInstant } from './past-instant';
import { createSampleProgramme, createSampleSessions } from './practice';

/** Eight weeks in the life of a fictional user on the free tier. Every record precedes today. */
export function createSampleSeed(now: Date): Seed {
  const updatedAt = getPastInstant(now, 48).toISOString();
  return {
    settings: { focusAreas: ['anxiety', 'stress', 'mindfulness'], aiConsent: true },
    records: {
      ...createSampleJournal(now),
      ...createSampleChats(now),
      sessions: createSampleSessions(now),
      programmeProgress: [createSampleProgramme(now)],
      checkIns: createSampleCheckIns(now),
      favourites: [
        { id: 'anx-box-breath', updatedAt, isFavourite: true },
        { id: 'mnd-five-senses', updatedAt, isFavourite: true },
      ],
      crisisContacts: [
        // The number is in a range that the UK reserves for fiction.
        {
          id: 'sample-contact',
          createdAt: updatedAt,
          updatedAt,
          name: 'Nadia',
          phoneNumber: '07700 900123',
        },
      ],
      safetyPlans: [
        {
          id: SAFETY_PLAN_ID,
          updatedAt,
          warningSigns: 'Three bad nights in a row. Leaving messages unread. Skipping meals.',
          copingStrategies: 'Box breathing, a hot shower, a lap of the park with a podcast.',
          peopleAndPlaces: 'The library café. Thursday choir. Tom and his ridiculous dog.',
          peopleToAsk: 'My sister Nadia, at any hour.',
          professionals: 'My GP surgery. Helen, my counsellor, on Tuesdays.',
          saferSpace: 'No wine in the flat on bad weeks. Stay at Nadia’s if I need to.',
          reasonsToKeepGoing: 'Seeing my niece grow up. The coast path in June.',
        },
      ],
    },
  };
}
