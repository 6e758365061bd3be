import type { CheckInMood } from './check-in';

interface CheckInReply {
  message: string;
  /** A free exercise. Without one, the next step is the journal. */
  exerciseId?: string;
  offersCrisisHelp?: boolean;
}

export const checkInReplies: Record<CheckInMood, CheckInReply> = {
  1: {
    message: 'That sounds hard. This may help to steady you.',
    exerciseId: 'mnd-five-senses',
    offersCrisisHelp: true,
  },
  2: { message: 'A heavy thought can look smaller on a page.' },
  3: { message: 'A short pause, to see what you need.', exerciseId: 'mnd-breathing-space' },
  4: { message: 'A good day to look at what matters.', exerciseId: 'mot-find-your-north' },
  5: { message: 'Keep what went well, to read on a harder day.' },
};
