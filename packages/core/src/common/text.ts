import { type } from 'arktype';

/** Folds letter case, accents and typographic quotes, so that search ignores them. */
export function normaliseSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase()
    .trim();
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export const nonBlankTextSchema = type('string').narrow(
  (text, context) => !isBlank(text) || context.mustBe('non-blank'),
);

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}
