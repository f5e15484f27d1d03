import { decodeHTMLStrict } from 'entities/decode';

/** Feeds use HTML's entities without declaring them. A bare & is left as it is. */
export const decodeEntities = (text) => (text.includes('&') ? decodeHTMLStrict(text) : text);
