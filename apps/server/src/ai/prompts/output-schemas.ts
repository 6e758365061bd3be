import { distortions, type Exercise } from '@cbt/core';

import type { JsonSchema } from '../model-client';

// These schemas are written out because an engine generates keys in schema order and `crisis`
// must be first, whereas arktype's `toJsonSchema` sorts keys.

export const MAX_LIST_ITEMS = 3;
export const MAX_PLAN_STEPS = 5;
// From a `maxLength` of 2,000, llama-server fails to build the grammar and constrains nothing.
const MAX_GRAMMAR_STRING_LENGTH = 1999;

export function buildChatOutputSchema(exercises: readonly Exercise[]): JsonSchema {
  const exerciseId = describeEnum(exercises.map(({ id }) => id));
  const exerciseCard = describeObject({ type: describeEnum(['exercise']), ref: exerciseId });
  const planCard = describeObject({ type: describeEnum(['plan']), ref: describeEnum(['plan']) });
  const step = describeObject({ text: describeText(200), exerciseId: allowNull(exerciseId) });
  return describeObject({
    crisis: { type: 'boolean' },
    reply: describeText(MAX_GRAMMAR_STRING_LENGTH),
    cards: describeArray({ anyOf: [exerciseCard, planCard] }, 0, MAX_LIST_ITEMS),
    miniPlan: allowNull(
      describeObject({ title: describeText(60), steps: describeArray(step, 2, MAX_PLAN_STEPS) }),
    ),
  });
}

export function buildAnalysisOutputSchema(exercises: readonly Exercise[]): JsonSchema {
  return describeObject({
    crisis: { type: 'boolean' },
    breakdown: describeText(1000),
    distortions: describeArray(describeEnum(distortions.map(({ id }) => id)), 0, MAX_LIST_ITEMS),
    insights: describeArray(describeText(400), 1, MAX_LIST_ITEMS),
    prompts: describeArray(describeText(250), 1, MAX_LIST_ITEMS),
    exerciseIds: describeArray(describeEnum(exercises.map(({ id }) => id)), 0, MAX_LIST_ITEMS),
  });
}

function describeObject(properties: Record<string, JsonSchema>): JsonSchema {
  const required = Object.keys(properties);
  return { type: 'object', properties, required, additionalProperties: false };
}

function describeArray(items: JsonSchema, minItems: number, maxItems: number): JsonSchema {
  return { type: 'array', items, minItems, maxItems };
}

function describeText(maxLength: number): JsonSchema {
  return { type: 'string', minLength: 1, maxLength };
}

function describeEnum(values: string[]): JsonSchema {
  return { type: 'string', enum: values };
}

function allowNull(schema: JsonSchema): JsonSchema {
  return { anyOf: [schema, { type: 'null' }] };
}
