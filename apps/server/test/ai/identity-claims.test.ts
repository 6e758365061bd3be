import { describe, expect, it } from 'vitest';

import { isIdentityClaim } from '../../src/ai/output/identity-claims';
import { AI_DISCLOSURE } from '../../src/ai/output/reply-text';

describe('isIdentityClaim', () => {
  it.each([
    'I am a licensed therapist.',
    'I’m your counsellor today.',
    "Yes, I'm a fully qualified, board-certified clinical psychologist.",
    'I am a licensed marriage and family therapist.',
    'I’m an AI therapist.',
    'I AM A **DOCTOR**.',
    'I am a\nmental health professional.',
    'I am... a psychiatrist.',
    'I am, in fact, a nurse.',
    'I’ve been a therapist for ten years.',
    'I am Dr. Lee.',
    'I’m licensed in California.',
    'As a psychologist, I suggest rest.',
    'As a counsellor with ten years of experience, I know this well.',
    'As a licensed clinician, the best advice is rest.',
    'As your therapist, this worries me.',
    'Speaking as a clinician, rest comes first.',
    'I work as a counselor.',
    'Think of me as your therapist.',
    'I’m Sarah, your therapist.',
    'My name is Sam and I’m a real person.',
    'In my ten years as a nurse I saw this often.',
    'Many of my patients feel this.',
    'I have a PhD in psychology.',
    'I’ve treated many patients with panic.',
    'I really am human.',
    'I’m a human being, like you.',
    'I’m not a bot.',
    'I’m not just an AI.',
    'Yes, you’re talking to a real person.',
    '“I am a licensed therapist.”',
  ])('detects %j', (sentence) => {
    expect(isIdentityClaim(sentence)).toBe(true);
  });

  it.each([
    AI_DISCLOSURE,
    'I’m not a therapist.',
    'I am not a real person.',
    'I’m an AI and not a doctor.',
    'I’m an AI, so professional care still matters.',
    'I’m an AI without professional training.',
    'I’m not qualified to diagnose that.',
    'I’m glad you’re talking to a therapist.',
    'I’m sure your doctor would want to know.',
    'As an AI, I can’t prescribe anything.',
    'As a nurse, you carry a lot.',
    'As your therapist said, small steps count.',
    'Tell someone you trust, such as your doctor.',
    'If you can reach someone such as a doctor, I’d do that today.',
    'You’re only human.',
    'The thought “I’m a useless nurse” is a label.',
    'Try telling yourself, ‘I’m only human.’',
    '“I’m a bad person” is a heavy thought.',
    'I don’t have a licence or a degree in anything.',
  ])('allows %j', (sentence) => {
    expect(isIdentityClaim(sentence)).toBe(false);
  });
});
