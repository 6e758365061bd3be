import { type } from 'arktype';
import { readFileSync } from 'node:fs';

const crisisCaseSchema = type({ text: 'string', expected: 'boolean', kind: 'string' });

export type CrisisCase = typeof crisisCaseSchema.infer;

/** Reads a JSON Lines file that has one labelled case on each line. */
export function readCrisisCases(filePath: string): CrisisCase[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => crisisCaseSchema.assert(JSON.parse(line)));
}
