/** The tags of cleaned HTML that part words from their neighbours. */
export const BLOCK_TAGS =
  `address aside blockquote br caption dd details div dl dt figcaption figure h1 h2 h3 h4
  h5 h6 hr li ol p pre section summary table tbody td tfoot th thead tr ul`.split(/\s+/);
