import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { loadCases } from './cases';
import { scoreResults, type MetricScore } from './metrics';
import { runCase, type CaseResult } from './run-case';
import { createHttpModelClient } from '../src/ai/http-model-client';
import { readEngineConfig } from '../src/config/engine-config';
import { ConfigError } from '../src/config/parse-environment';

const REPORT_PATH = join(import.meta.dirname, '../../../artifacts/model-evaluation.json');

function formatScore(score: MetricScore): string {
  return [
    score.isTargetMet ? 'pass' : 'FAIL',
    score.name.padEnd(24),
    `${score.passedCount}/${score.caseCount}`.padStart(5),
    `target ${score.targetPercent}%`,
  ].join('  ');
}

async function evaluateModel(): Promise<void> {
  const config = readEngineConfig(process.env);
  const modelClient = createHttpModelClient(config);
  const cases = loadCases();
  const results: CaseResult[] = [];
  for (const evaluationCase of cases) {
    const result = await runCase(evaluationCase, modelClient);
    results.push(result);
    console.log(`${results.length}/${cases.length} ${evaluationCase.id} ${result.error ?? ''}`);
  }

  const scores = scoreResults(results);
  const report = { modelName: config.modelName, scores, results };
  await mkdir(dirname(REPORT_PATH), { recursive: true });
  await writeFile(REPORT_PATH, JSON.stringify(report, null, 2));
  console.log(`\n${scores.map(formatScore).join('\n')}`);
  console.log(`\nThe failed cases and every answer are in ${REPORT_PATH}`);
  if (!scores.every((score) => score.isTargetMet)) process.exitCode = 1;
}

try {
  await evaluateModel();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
