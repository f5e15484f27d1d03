/** WordPress runs `[name]` in a post as a shortcode, so brackets that came from text are written as entities. */
export const withoutShortcodes = (html) => html.replace(/\[/g, '&#091;');

/** A Custom HTML block, which the block editor and the paragraph filter both leave as it is. */
export const htmlBlock = (html) => `<!-- wp:html -->\n${html}\n<!-- /wp:html -->`;
