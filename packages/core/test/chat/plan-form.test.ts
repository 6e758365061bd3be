import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { applyPlanForm, createPlanForm, movePlanStep, validatePlanForm } from '../../src';
import { buildMiniPlan, TEST_NOW } from '../builders';

function buildForm(title: string, stepTexts: string[]) {
  const steps = stepTexts.map((text, index) => ({ key: `step-${index}`, text, done: false }));
  return { title, steps };
}

describe('applyPlanForm', () => {
  it('leaves a plan as it is when its form is unchanged', () => {
    const plan = buildMiniPlan();

    expect(applyPlanForm(plan, createPlanForm(plan), TEST_NOW)).toEqual(plan);
  });

  it('omits blank steps', () => {
    const { steps } = applyPlanForm(buildMiniPlan(), buildForm('Tonight', [' ', 'Rest']), TEST_NOW);

    expect(steps).toEqual([{ text: 'Rest', done: false }]);
  });
});

describe('movePlanStep', () => {
  it('moves one step and keeps the order of the others', () => {
    const { steps } = buildForm('Tonight', ['a', 'b', 'c', 'd', 'e']);

    fc.assert(
      fc.property(fc.nat(4), fc.nat(4), (fromIndex, toIndex) => {
        const movedSteps = movePlanStep(steps, fromIndex, toIndex);
        expect(movedSteps[toIndex]).toBe(steps[fromIndex]);
        expect(movedSteps.toSpliced(toIndex, 1)).toEqual(steps.toSpliced(fromIndex, 1));
      }),
    );
  });
});

describe('validatePlanForm', () => {
  it.each([
    { name: 'the longest texts', title: 'a'.repeat(80), steps: ['a'.repeat(300)], fields: [] },
    { name: 'one blank step of two', title: 'Tonight', steps: ['', 'Rest'], fields: [] },
    { name: 'a blank title', title: ' ', steps: ['Rest'], fields: ['title'] },
    { name: 'an over-long title', title: 'a'.repeat(81), steps: ['Rest'], fields: ['title'] },
    { name: 'only blank steps', title: 'Tonight', steps: ['', ' '], fields: ['step-0'] },
    { name: 'an over-long step', title: 'Tonight', steps: ['a'.repeat(301)], fields: ['step-0'] },
  ])('reports the fields $fields for $name', ({ title, steps, fields }) => {
    expect(Object.keys(validatePlanForm(buildForm(title, steps)))).toEqual(fields);
  });
});
