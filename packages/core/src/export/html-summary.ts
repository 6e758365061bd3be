import { escapeHtml, renderBar, renderEmotionTable } from './html-fragments';
import type { ReportSummary } from './report-summary';

function renderEmotions({ emotions }: ReportSummary): string {
  if (emotions.length === 0) return '';
  return `<div class="wide">
    <h3>Most frequent emotions</h3>
    ${renderEmotionTable(emotions)}
    <p class="note">Averaged over the records with both ratings, where there are any.</p>
  </div>`;
}

function renderDistortions({ distortions }: ReportSummary): string {
  const [mostFrequent] = distortions;
  if (!mostFrequent) return '';
  const rows = distortions.map(({ title, count }) => {
    const bar = renderBar(count, Math.round((100 * count) / mostFrequent.count), 'count');
    return `<tr><td colspan="2">${escapeHtml(title)}</td><td>${bar}</td></tr>`;
  });
  return `<div>
    <h3>Thinking patterns noticed</h3>
    <table class="ratings">
      <thead><tr><th colspan="2">Pattern</th><th>Records</th></tr></thead>
      <tbody>${rows.join('')}</tbody>
    </table>
  </div>`;
}

export function renderHtmlSummary(summary: ReportSummary): string {
  const figures = summary.figures.map(
    ({ label, value, detail }) => `<div><b>${value}</b>${label}<small>${detail}</small></div>`,
  );
  return `<h2>Summary</h2>
    <div class="figures">${figures.join('')}</div>
    <div class="charts">${renderEmotions(summary)}${renderDistortions(summary)}</div>`;
}
