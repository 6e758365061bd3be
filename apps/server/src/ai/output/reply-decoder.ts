import { parseJson } from './json-output';

const HEADER_PATTERN =
  /^\s*(?:```(?:json)?\s*)?\{\s*(?:"crisis"\s*:\s*(?<crisis>true|false)\s*,\s*)?"reply"\s*:\s*"/;
const MAX_HEADER_LENGTH = 200;
// The content of a JSON string, up to its closing quote or an incomplete escape sequence.
const STRING_CONTENT_PATTERN = /^(?:[^"\\]|\\u.{4}|\\[^u])*/s;

interface ReplyFragment {
  /** The model's flag, or false if the output does not start with it. */
  crisis: boolean;
  text: string;
  isLast: boolean;
}

/**
 * Decodes the `reply` string of a JSON object while the object streams. A partial-JSON parser
 * would read the whole output again for each token, which is quadratic.
 */
export class ReplyDecoder {
  #state: 'header' | 'reply' | 'ended' = 'header';
  #buffer = '';
  #crisis = false;

  /** Returns `undefined` for a token outside `reply`, and for output with another layout. */
  push(token: string): ReplyFragment | undefined {
    if (this.#state === 'ended') return undefined;
    this.#buffer += token;
    if (this.#state === 'header') this.#readHeader();
    return this.#state === 'reply' ? this.#readFragment() : undefined;
  }

  #readHeader(): void {
    const header = HEADER_PATTERN.exec(this.#buffer);
    if (header) {
      this.#crisis = header.groups?.crisis === 'true';
      this.#buffer = this.#buffer.slice(header[0].length);
      this.#state = 'reply';
    } else if (this.#buffer.length > MAX_HEADER_LENGTH) {
      this.#state = 'ended';
    }
  }

  #readFragment(): ReplyFragment {
    const content = STRING_CONTENT_PATTERN.exec(this.#buffer)?.[0] ?? '';
    this.#buffer = this.#buffer.slice(content.length);
    const isLast = this.#buffer.startsWith('"');
    if (isLast) this.#state = 'ended';
    return { crisis: this.#crisis, text: String(parseJson(`"${content}"`)), isLast };
  }
}
