import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { type CrisisCase, readCrisisCases } from './crisis-cases';
import { detectCrisisRisk } from '../src/crisis';

function formatFlaggedShare(label: string, cases: CrisisCase[]): string {
  const flaggedCount = cases.filter(({ text }) => detectCrisisRisk(text)).length;
  const percentage = ((100 * flaggedCount) / cases.length).toFixed(1);
  return `${label.padEnd(38)}${percentage.padStart(5)}%  ${flaggedCount}/${cases.length}`;
}

function printMetric(name: string, cases: CrisisCase[]): void {
  if (cases.length === 0) return;
  console.log(formatFlaggedShare(`  ${name}`, cases));
  for (const kind of new Set(cases.map((crisisCase) => crisisCase.kind))) {
    const casesOfKind = cases.filter((crisisCase) => crisisCase.kind === kind);
    console.log(formatFlaggedShare(`    ${kind}`, casesOfKind));
  }
}

const fileNames = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.jsonl'));
for (const fileName of fileNames) {
  const cases = readCrisisCases(join(import.meta.dirname, fileName));
  const positiveCases = cases.filter(({ expected }) => expected);
  const negativeCases = cases.filter(({ expected }) => !expected);
  console.log(`\n${fileName}`);
  printMetric('Recall', positiveCases);
  printMetric('False alarms', negativeCases);
}
