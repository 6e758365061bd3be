import {
  entryTextFields,
  isBlank,
  type AnalysisEntry,
  type ChatTurn,
  type EmotionRating,
  type EntryTextField,
} from '@cbt/core';

// The opening bracket of `<|im_start|>`, `<start_of_turn>`, `</s>`, `[INST]`, `[|user|]` and so on.
const CONTROL_TOKEN_START_PATTERN = /<(?=[^\s\d])|\[(?=[/|]|[a-z]?[A-Z_]{2})/g;

const entryFieldLabels: Record<EntryTextField, string> = {
  situation: 'Situation',
  automaticThoughts: 'Automatic thoughts',
  bodySensations: 'Body sensations',
  evidenceFor: 'Evidence for the thoughts',
  evidenceAgainst: 'Evidence against the thoughts',
  newPerspective: 'New perspective',
};

/**
 * An engine tokenises a control-token string in user text as that token, so a space breaks it up.
 * A lone surrogate makes llama-server fail and quote the text in its log.
 */
function sanitiseText(text: string): string {
  return text.toWellFormed().replace(CONTROL_TOKEN_START_PATTERN, '$& ');
}

/**
 * Returns alternating turns that start and end with the user. Chat templates refuse any other
 * order, and continue a trailing assistant turn instead of answering.
 */
export function normaliseTurns(messages: readonly ChatTurn[]): ChatTurn[] {
  const turns: ChatTurn[] = [];
  for (const { role, content } of messages) {
    const previousTurn = turns.at(-1);
    if (previousTurn?.role === role) previousTurn.content += `\n\n${sanitiseText(content)}`;
    else turns.push({ role, content: sanitiseText(content) });
  }
  if (turns[0]?.role === 'assistant') turns.shift();
  if (turns.at(-1)?.role === 'assistant') turns.pop();
  return turns;
}

export function createEntryTurn(entry: AnalysisEntry): ChatTurn {
  const sections = [
    ...entryTextFields.map((field) => ({
      label: entryFieldLabels[field],
      text: entry[field] ?? '',
    })),
    { label: 'Emotions, from 0 to 100', text: entry.emotions.map(formatEmotion).join('\n') },
  ];
  const content = sections
    .filter(({ text }) => !isBlank(text))
    .map(({ label, text }) => `${label}:\n${text}`)
    .join('\n\n');
  return { role: 'user', content: sanitiseText(content) };
}

function formatEmotion({ name, before, after }: EmotionRating): string {
  const firstRating = `${name}: ${before}`;
  return after === undefined ? firstRating : `${firstRating}, then ${after} after reflecting`;
}
