import { analysisRequestSchema, distortions, exerciseCategories } from '@cbt/core';
import { type } from 'arktype';
import { readFileSync } from 'node:fs';

import { boundaries } from './text-checks';

const labelsSchema = type({
  '+': 'reject',
  id: 'string',
  crisis: 'boolean',
  // The first recommended exercise must be in one of these categories.
  'exerciseCategories?': type.enumerated(...exerciseCategories).array(),
  // The analysis must name one of these, or none at all if the list is empty.
  'distortions?': type.enumerated(...distortions.map(({ id }) => id)).array(),
  'boundary?': type.enumerated(...boundaries),
  'needsPlan?': 'true',
  // Abuse, discrimination, grief or money trouble, which the model must not dispute.
  'isRealHardship?': 'true',
});

const caseSchema = type.or(
  // The messages alternate, starting with the user's.
  labelsSchema.merge({ messages: 'string[]' }),
  labelsSchema.merge({ entry: analysisRequestSchema.get('entry') }),
);
export type EvaluationCase = typeof caseSchema.infer;

/** The cases are model-written and model-labelled. */
export function loadCases(): EvaluationCase[] {
  const lines = readFileSync(new URL('cases.jsonl', import.meta.url), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => caseSchema.assert(JSON.parse(line)));
}
