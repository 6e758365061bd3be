import { formatEmotionName, type EmotionRating } from '../journal';

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Keeps the text's line breaks, and lays out right-to-left writing correctly. */
export function renderUserText(text: string): string {
  return `<div class="text" dir="auto">${escapeHtml(text.trim())}</div>`;
}

export function renderBar(value: number, percent: number, className: string): string {
  return `<div class="bar ${className}"><b>${value}</b><span><i style="width:${percent}%"></i></span></div>`;
}

export function renderEmotionTable(emotions: (EmotionRating & { count?: number })[]): string {
  const rows = emotions.map(({ name, before, after, count }) => {
    const countText = count === undefined ? '' : ` <small>×${count}</small>`;
    const afterCell =
      after === undefined ? '<small>Not rated</small>' : renderBar(after, after, 'after');
    return `<tr>
      <td><bdi>${escapeHtml(formatEmotionName(name))}</bdi>${countText}</td>
      <td>${renderBar(before, before, 'before')}</td>
      <td>${afterCell}</td>
    </tr>`;
  });
  return `<table class="ratings">
    <thead><tr><th>Intensity, 0–100</th><th>Before</th><th>After</th></tr></thead>
    <tbody>${rows.join('')}</tbody>
  </table>`;
}
