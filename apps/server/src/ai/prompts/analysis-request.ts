import { distortions, type AnalysisEntry, type Exercise } from '@cbt/core';

import type { CompletionRequest } from '../model-client';
import { buildAnalysisOutputSchema } from './output-schemas';
import { buildSystemPrompt } from './system-prompt';
import { createEntryTurn } from './turns';

const OUTPUT_SECTION = `# Your task
The message is one entry from the person’s thought journal. Help them see it more clearly, without marking it or deciding for them what is true. They cannot answer you. Respond with one JSON object and nothing else, with these keys in this order:
- "crisis": true or false.
- "breakdown": two to four sentences that separate what happened from what they took it to mean, and link that meaning to the feelings and body sensations that they named.
- "distortions": the ids of up to three thinking patterns that their automatic thoughts clearly show, clearest first. Use [] when the thoughts are a fair response to the facts, when the entry is about abuse, discrimination or grief, and in a crisis.
- "insights": one to three observations of a sentence or two, particular to this entry: the words in which a pattern shows, evidence that they have passed over, or what the pain says they care about. If they found a new perspective or a feeling eased, recognise that work.
- "prompts": one to three open questions to write about next. Each asks one thing that the entry has not answered. In a crisis, ask only about getting safe and who could be with them.
- "exerciseIds": the ids of one to three exercises that suit this entry, best first. In a crisis, [].`;

function formatDistortionsSection(): string {
  const lines = distortions.map(
    ({ id, title, explanation, example }) => `- ${id}: ${title}. ${explanation} "${example}"`,
  );
  return `# Thinking patterns\n${lines.join('\n')}`;
}

export function buildAnalysisRequest(
  entry: AnalysisEntry,
  exercises: readonly Exercise[],
): CompletionRequest {
  return {
    systemPrompt: buildSystemPrompt([OUTPUT_SECTION, formatDistortionsSection()], exercises),
    turns: [createEntryTurn(entry)],
    outputName: 'analysis',
    outputSchema: buildAnalysisOutputSchema(exercises),
    maxTokens: 1200,
  };
}
