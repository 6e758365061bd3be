// A line break, an ellipsis or a title is no boundary, or "I am Dr. Lee" would be checked in parts.
const SENTENCE_BOUNDARY_PATTERN =
  /(?<=[.!?]["'”’)]?)(?<!\b(?:dr|prof|mrs?|ms|e\.g|i\.e)\.|\.\.)(?=\s)|(?<=[。！？])(?=[^」])/gi;

/** Splits streamed text into sentences. Each one includes the whitespace that precedes it. */
export class SentenceSplitter {
  #pendingText = '';

  /** Returns the sentences that `text` completes. Only `text` is scanned. */
  push(text: string): string[] {
    const boundaryPattern = new RegExp(SENTENCE_BOUNDARY_PATTERN);
    boundaryPattern.lastIndex = this.#pendingText.length;
    const bufferedText = this.#pendingText + text;
    const sentences: string[] = [];
    let startIndex = 0;
    for (const { index } of bufferedText.matchAll(boundaryPattern)) {
      sentences.push(bufferedText.slice(startIndex, index));
      startIndex = index;
    }
    this.#pendingText = bufferedText.slice(startIndex);
    return sentences;
  }

  /** Returns the text after the last boundary, and clears it. */
  flush(): string {
    const lastSentence = this.#pendingText;
    this.#pendingText = '';
    return lastSentence;
  }
}

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY_PATTERN);
}
