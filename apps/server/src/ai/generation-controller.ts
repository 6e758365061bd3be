import { addAbortListener } from 'node:events';

import { ModelError } from './model-client';

/** Aborts a generation at its timeout, or when its client disconnects. */
export class GenerationController {
  readonly #abortController = new AbortController();
  readonly #timer: NodeJS.Timeout;
  #isDisconnectIgnored = false;

  constructor(disconnectSignal: AbortSignal, timeoutMs: number) {
    this.#timer = setTimeout(() => {
      this.#abortController.abort(new ModelError('timeout', `the engine exceeded ${timeoutMs} ms`));
    }, timeoutMs);
    addAbortListener(disconnectSignal, () => {
      if (!this.#isDisconnectIgnored) this.#abortController.abort(disconnectSignal.reason);
    });
  }

  get signal(): AbortSignal {
    return this.#abortController.signal;
  }

  ignoreDisconnect(): void {
    this.#isDisconnectIgnored = true;
  }

  restartTimeout(): void {
    this.#timer.refresh();
  }

  clearTimeout(): void {
    clearTimeout(this.#timer);
  }
}
