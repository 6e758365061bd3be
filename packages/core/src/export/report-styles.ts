// The phone's own fonts cover every script and emoji, and need no embedding. Labels float, because
// floats and blocks break across pages in both WebKit and Chromium.
export const reportStyles = `
@page {
  margin: 16mm;
  @bottom-right { content: counter(page) " of " counter(pages); font: 8pt sans-serif; color: #556365; }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: 10pt/1.45 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  color: #1C2B2D; overflow-wrap: anywhere;
}
h1, h2 { font-family: Georgia, "Noto Serif", serif; font-weight: 400; color: #1F6560; }
h1 { font-size: 25pt; line-height: 1.2; }
h2 { font-size: 15pt; margin: 18pt 0 8pt; }
h3 { font-size: 10.5pt; }
h2, h3, h4, .lead { break-after: avoid; }
header { padding-bottom: 10pt; margin-bottom: 14pt; border-bottom: 2pt solid #1F6560; }
header p { font-size: 12pt; margin-top: 2pt; }
small, th, p.note { font-size: 8.5pt; font-weight: 400; color: #556365; }
p.note { margin-top: 4pt; }
p.lead { margin: -4pt 0 6pt; }
.text { white-space: pre-wrap; }
.unbroken, .ratings tr { break-inside: avoid; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { text-align: left; }
.ratings th, .ratings td { padding: 1.5pt 10pt 1.5pt 0; }
.ratings tr > :last-child { padding-right: 0; }
.bar { display: flex; align-items: center; }
.bar b { min-width: 20pt; white-space: nowrap; }
.bar span { flex: 1; background: #EDEAE2; border-radius: 3pt; }
.bar i { display: block; height: 6pt; border-radius: 3pt; }
.before i { background: #8FB5B0; }
.after i { background: #1F6560; }
.count i { background: #6F69B0; }

.figures, .charts { display: flex; }
.figures { gap: 6pt; }
.figures div { flex: auto; padding: 8pt 9pt; border-radius: 6pt; background: #F7F5F0; font-size: 9pt; }
.figures b { display: block; font-size: 17pt; line-height: 1.25; }
.figures small { display: block; font-size: 7.5pt; }
.charts { gap: 22pt; margin-top: 14pt; }
.charts > div { flex: 2; }
.charts > .wide { flex: 3; }

article, aside { margin-bottom: 14pt; }
article h3 { padding: 6pt 9pt; border-radius: 6pt 6pt 0 0; background: #DCEBE7; }
dl { clear: both; padding: 5pt 9pt; border-bottom: 0.5pt solid #E2DED4; }
dt { float: left; width: 96pt; padding-top: 1.5pt; font-size: 8.5pt; font-weight: 600; color: #556365; }
dd { margin-left: 102pt; }
.thought dd { font-weight: 600; }
.perspective { background: #F3F8F6; }
.perspective dt { color: #1F6560; }
aside { border-left: 2pt solid #6F69B0; background: #F6F4FC; font-size: 9pt; padding: 6pt 0; }
article + aside { margin-top: -8pt; }
aside h4 { padding: 0 7pt 2pt; font-size: 9pt; color: #4B4591; }
aside dl { padding: 2pt 7pt; border: 0; }
aside dt { padding-top: 0; }

.practice th, .practice td { padding: 4pt 9pt; vertical-align: top; }
.practice th { background: #DCEBE7; color: #1C2B2D; font-weight: 600; }
.practice tbody { border-bottom: 0.5pt solid #E2DED4; }
.practice .label { width: 102pt; }
.practice .number { width: 52pt; text-align: right; }
.practice .answer td { padding-top: 0; }
`;
