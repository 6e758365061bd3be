/** Screen text uses typographic quotation marks and no exclamation marks. */
export const FORBIDDEN_PUNCTUATION = /['"!]/;

export function countWords(text: string): number {
  return text.split(/\s+/).length;
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.?]”?)\s+(?=[A-Z“])/);
}

export function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
