import { ModelError } from '../model-client';

/** Replaces the error of `JSON.parse`, whose message quotes its input. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ModelError('malformed_output', 'the model output is not valid JSON');
  }
}

/** Parses the object in `output`, ignoring a code fence or prose around it. */
export function parseEmbeddedObject(output: string): unknown {
  return parseJson(output.slice(output.indexOf('{'), output.lastIndexOf('}') + 1));
}
