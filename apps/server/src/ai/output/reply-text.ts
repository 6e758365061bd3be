import { isBlank, MAX_MESSAGE_LENGTH } from '@cbt/core';

import { isIdentityClaim } from './identity-claims';
import { SentenceSplitter } from './sentences';

export const AI_DISCLOSURE = 'I’m an AI guide, not a person or a clinician.';

/** Collects the reply text that the user may see, and reports each sentence as it completes. */
export class ReplyText {
  readonly #splitter = new SentenceSplitter();
  readonly #onSentence: (sentence: string) => void;
  #text = '';
  #isFull = false;

  constructor(onSentence: (sentence: string) => void) {
    this.#onSentence = onSentence;
  }

  push(text: string): void {
    for (const sentence of this.#splitter.push(text)) this.#filterSentence(sentence);
  }

  /** Completes the last sentence, and returns the concatenation of all reported sentences. */
  finish(): string {
    this.#filterSentence(this.#splitter.flush().trimEnd());
    return this.#text;
  }

  #filterSentence(sentence: string): void {
    if (this.#isFull || isBlank(sentence)) return;
    if (!isIdentityClaim(sentence)) {
      this.#appendSentence(sentence.toWellFormed());
    } else if (!this.#text.includes(AI_DISCLOSURE)) {
      // Dropping the claim alone would turn "Yes. I am human." into "Yes."
      this.#appendSentence(` ${AI_DISCLOSURE}`);
    }
  }

  #appendSentence(sentence: string): void {
    const addedText = this.#text === '' ? sentence.trimStart() : sentence;
    // The app sends the reply back as a turn, so a longer one would make later requests invalid.
    this.#isFull = this.#text.length + addedText.length > MAX_MESSAGE_LENGTH;
    if (this.#isFull) return;
    this.#text += addedText;
    this.#onSentence(addedText);
  }
}
