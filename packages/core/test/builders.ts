import {
  createDraftEntry,
  createPracticeSession,
  emptySafetyPlanTexts,
  ENTITLEMENT_ID,
  finishPracticeSession,
  generateId,
  SAFETY_PLAN_ID,
  toLocalDate,
  type Analysis,
  type CheckIn,
  type Conversation,
  type CrisisContact,
  type Entitlement,
  type FocusArea,
  type JournalEntry,
  type Message,
  type MiniPlan,
  type PracticeSession,
  type ProgrammeProgress,
  type SafetyPlan,
} from '../src';

/** Friday 8 January 2027, 09:41 local time. */
export const TEST_NOW = new Date(2027, 0, 8, 9, 41);
export const TEST_TODAY = toLocalDate(TEST_NOW);

const timestamp = TEST_NOW.toISOString();

function buildRecordFields() {
  return { id: generateId(), createdAt: timestamp, updatedAt: timestamp };
}

const entryFields = {
  situation: 'My manager moved our one-to-one.',
  automaticThoughts: 'They think I can’t do this job.',
  emotions: [{ name: 'anxious', before: 80 }],
  bodySensations: '',
  evidenceFor: '',
  evidenceAgainst: '',
  newPerspective: '',
};

export function buildEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return { ...createDraftEntry(TEST_NOW), ...entryFields, status: 'saved', ...overrides };
}

export function buildAnalysis(overrides: Partial<Analysis> = {}): Analysis {
  return {
    ...buildRecordFields(),
    entryId: generateId(),
    state: 'done',
    analysedFields: entryFields,
    crisis: false,
    breakdown: 'A meeting moved, and your mind filled the gap.',
    distortions: ['mind-reading'],
    insights: ['The evidence for the thought is a feeling.'],
    prompts: ['What else could explain the change?'],
    exerciseIds: ['anx-box-breath'],
    ...overrides,
  };
}

export function buildSession(overrides: Partial<PracticeSession> = {}): PracticeSession {
  const session = createPracticeSession('anx-box-breath', TEST_NOW);
  return { ...finishPracticeSession(session, TEST_NOW), ...overrides };
}

/** One session for each element of `moodChanges`, which range from -5 to 5. */
export function buildRatedSessions(exerciseId: string, moodChanges: number[]): PracticeSession[] {
  return moodChanges.map((change) =>
    buildSession({ exerciseId, moodBefore: 5, moodAfter: 5 + change }),
  );
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return { ...buildRecordFields(), title: 'My presentation', unsentText: '', ...overrides };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    ...buildRecordFields(),
    conversationId: generateId(),
    sequenceNumber: 0,
    role: 'user',
    text: 'I keep picturing going blank.',
    cards: [],
    crisis: false,
    state: 'sent',
    ...overrides,
  };
}

export function buildMiniPlan(overrides: Partial<MiniPlan> = {}): MiniPlan {
  return {
    ...buildRecordFields(),
    title: 'Ready enough for tomorrow',
    steps: [
      { text: 'Breathe for three minutes', exerciseId: 'anx-box-breath', done: false },
      { text: 'Write your first two sentences', done: false },
    ],
    ...overrides,
  };
}

export function buildCrisisContact(overrides: Partial<CrisisContact> = {}): CrisisContact {
  return { ...buildRecordFields(), name: 'Maya', phoneNumber: '07700 900123', ...overrides };
}

export function buildSafetyPlan(overrides: Partial<SafetyPlan> = {}): SafetyPlan {
  return { ...emptySafetyPlanTexts, id: SAFETY_PLAN_ID, updatedAt: timestamp, ...overrides };
}

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const localDate = overrides.localDate ?? TEST_TODAY;
  return { id: localDate, updatedAt: timestamp, localDate, mood: 3, note: '', ...overrides };
}

/** The first `completedDayCount` days were all completed on `localDate`. */
export function buildProgrammeProgress(
  focusArea: FocusArea,
  completedDayCount: number,
  localDate = '2027-01-07',
): ProgrammeProgress {
  const updatedAt = `${localDate}T12:00:00.000Z`;
  const completedDays = Array.from({ length: completedDayCount }, (_, dayIndex) => ({
    dayIndex,
    localDate,
  }));
  return { id: focusArea, startedAt: updatedAt, updatedAt, completedDays };
}

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    id: ENTITLEMENT_ID,
    updatedAt: timestamp,
    checkedAt: timestamp,
    active: true,
    plan: 'yearly',
    expiresAt: '2028-01-08T09:41:00.000Z',
    willRenew: true,
    ...overrides,
  };
}
