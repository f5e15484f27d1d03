export const figure = (picture, alt, caption) =>
  `<figure><img src="/pictures/${picture}.png" alt="${alt}" width="960" height="600">${
    caption ? `<figcaption>${caption}</figcaption>` : ''
  }</figure>`;

export const footnoteMark = (number) =>
  `<sup id="fnref:${number}"><a href="#fn:${number}" class="footnote" role="doc-noteref">${number}</a></sup>`;

export const footnotes = (...notes) =>
  `<section class="footnotes" role="doc-endnotes"><hr><ol>${notes
    .map(
      (note, index) =>
        `<li id="fn:${index + 1}"><p>${note} <a href="#fnref:${index + 1}" role="doc-backlink" aria-label="Back to the text">↩</a></p></li>`,
    )
    .join('')}</ol></section>`;

export const table = (headings, ...rows) =>
  `<table><thead><tr>${headings.map((heading) => `<th>${heading}</th>`).join('')}</tr></thead><tbody>${rows
    .map((row) => `<tr>${row.map((cell) => `<td>${cell}</td>`).join('')}</tr>`)
    .join('')}</tbody></table>`;

export const like = (url, title) => `<p>Liked <a class="u-like-of" href="${url}">${title}</a>.</p>`;

export const DAY = 24;
