import { escapeHtml } from '../../formats/html/escapeHtml.js';

const STYLES = `
@page { margin: 14mm; }
.paper { color: #000; font: 10pt/1.35 Georgia, 'Times New Roman', serif; overflow-wrap: anywhere; }
.paper * { margin: 0; }
.paper h1 { font-size: 44pt; line-height: 1.15; text-align: center; }
.paper .dateline { display: flex; justify-content: space-between; padding: 3pt 0; font-size: 9pt;
  border-top: 3pt double; border-bottom: 0.75pt solid; }
.paper h2 { font-size: 14pt; line-height: 1.15; }
.paper .byline { margin: 3pt 0 5pt; font-size: 8.5pt; font-style: italic; }
.paper img { display: block; width: 100%; aspect-ratio: 8 / 5; margin-bottom: 5pt; object-fit: cover; }
.paper .lead { display: flow-root; padding: 10pt 0; font-size: 11pt; }
.paper .lead h2 { font-size: 26pt; }
.paper .lead img { float: right; width: 58%; margin: 0 0 0 12pt; }
.paper .columns { column-gap: 18pt; column-rule: 0.5pt solid; padding-top: 10pt; border-top: 0.75pt solid; }
.paper .columns article { break-inside: avoid; padding-bottom: 12pt; }`;

/** The front page as `{ title, styles, body }`, in black on white whatever the theme. */
export function paperToPrint({ dateline, summary, lead, stories }, { pictures }) {
  const picture = ({ imageUrl }) =>
    pictures && imageUrl ? `<img src="${escapeHtml(imageUrl)}" alt="" referrerpolicy="no-referrer">` : '';
  const heading = ({ title, byline }) =>
    `<h2 dir="auto">${escapeHtml(title)}</h2><p class="byline" dir="auto">${escapeHtml(byline)}</p>`;
  const words = ({ text }) => `<p dir="auto">${escapeHtml(text)}</p>`;
  const columns = stories.map(
    (story) => `<article>${picture(story)}${heading(story)}${words(story)}</article>`,
  );
  const body = `<div class="paper">
    <h1>The Morning Paper</h1>
    <p class="dateline"><span>${dateline}</span><span>${summary}</span></p>
    <article class="lead">${heading(lead)}${picture(lead)}${words(lead)}</article>
    ${columns.length > 0 ? `<div class="columns" style="columns: ${Math.max(2, Math.min(3, columns.length))}">${columns.join('')}</div>` : ''}
  </div>`;
  return { title: `The Morning Paper, ${dateline}`, styles: STYLES, body };
}
