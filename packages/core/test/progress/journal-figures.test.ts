import { describe, expect, it } from 'vitest';

import { rankFrequentTags, summariseReframing } from '../../src';
import { buildEntry } from '../builders';

describe('summariseReframing', () => {
  const twoEntries = [
    buildEntry({ emotions: [{ name: 'anxious', before: 90, after: 60 }] }),
    buildEntry({ emotions: [{ name: 'wobbly', before: 70, after: 0 }] }),
  ];

  it('gives each entry the same weight, however many emotions it has', () => {
    const emotions = [
      { name: 'sad', before: 60, after: 40 },
      { name: 'angry', before: 40, after: 20 },
      { name: 'guilty', before: 100 },
    ];

    expect(summariseReframing([...twoEntries, buildEntry({ emotions })])).toEqual({
      value: { before: 70, after: 30 },
      sampleSize: 3,
    });
  });

  it.each([
    ['was not rated again', { name: 'sad', before: 60 }],
    ['is pleasant', { name: 'calm', before: 10, after: 80 }],
  ])('does not count an entry whose only emotion %s', (_description, emotion) => {
    const entries = [...twoEntries, buildEntry({ emotions: [emotion] })];

    expect(summariseReframing(entries)).toEqual({ value: undefined, sampleSize: 2 });
  });
});

describe('rankFrequentTags', () => {
  it('orders by the number of entries, then alphabetically', () => {
    const tags = ['sad', 'guilty', 'angry'];

    expect(rankFrequentTags([tags, tags, tags, ['sad']])).toEqual([
      { tag: 'sad', entryCount: 4 },
      { tag: 'angry', entryCount: 3 },
      { tag: 'guilty', entryCount: 3 },
    ]);
  });

  it('omits a tag that is in two entries, even if one repeats it', () => {
    expect(rankFrequentTags([['sad', 'sad'], ['sad']])).toEqual([]);
  });

  it('keeps the first five', () => {
    const tags = ['a', 'b', 'c', 'd', 'e', 'f'];

    expect(rankFrequentTags([tags, tags, tags])).toHaveLength(5);
  });
});
