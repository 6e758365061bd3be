import { describe, expect, it } from 'vitest';

import { addEmotion } from '../../src';

describe('addEmotion', () => {
  it('keeps the rating of an emotion that is added again', () => {
    expect(addEmotion([{ name: 'sad', before: 90 }], 'sad')).toEqual([{ name: 'sad', before: 90 }]);
  });
});
