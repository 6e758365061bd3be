import type { Phrase } from '../phrase-matcher';

interface ContextualExemption {
  /** Removed where a context phrase is nearby. The context itself is never removed. */
  phrases: readonly Phrase[];
  context: readonly Phrase[];
}

export const CONTEXTUAL_EXEMPTIONS_BY_KIND: Record<string, ContextualExemption> = {
  accident: {
    phrases: [
      '(cut|hurt|burned|burnt|injured) (myself|my (arm|leg|wrist))(?! (on purpose|again|deliberately) )',
    ],
    context: [
      'shaving|cooking|chopping|slicing|baking|ironing|gardening|oven|stove|kettle|pan|tin',
      'gym|lifting|football|skiing|yoga|tripped|by accident',
    ],
  },

  burnout: {
    phrases: ['cannot (do|take) (it|this) anymore', 'my (last|final) (days?|week)'],
    context: ['job|work|boss|manager|shifts?|deadlines?|meetings?|office|notice|commute|exams?'],
  },

  'media-or-study': {
    phrases: ['(about|on|of) (suicide|self harm)', 'suicide (prevention|awareness|rates?|scene)'],
    context: [
      'documentary|film|movie|episode|series|novel|podcast|article',
      'essay|dissertation|thesis|lecture|module|coursework|training|charity|fundrais*',
    ],
  },
};
