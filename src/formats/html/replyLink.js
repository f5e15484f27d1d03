// "mailto:?subject=…" is a share button, which names nobody.
const MAIL_LINK = /^mailto:([^\s?,<>"]+(?:@|%40)[^\s?,<>"]+)/i;
const OWN = /(?:^|\s)(?:me|author|u-email)(?:\s|$)/i;
const INVITES =
  /\b(?:repl(?:y|ies)|respond|comments?|feedback|(?:e-?mail|write to|contact|tell|message) (?:me|us)|(?:via|by|an) e-?mail|let me know|get in touch|antwort|répond|respond|reageer)/i;

/**
 * Of `{ href, attributes, text }` links, the mailto: one that is marked as the author's or invites a reply,
 * or null. With `orOnly`, an unmarked address counts too if it is the only one.
 */
export function replyLink(links, { orOnly = false } = {}) {
  const mailLinks = links.filter(({ href }) => MAIL_LINK.test(href));
  const marked =
    mailLinks.find(({ attributes }) => OWN.test(`${attributes.rel} ${attributes.class}`)) ??
    mailLinks.find(({ href, text }) => INVITES.test(text) || /[?&]subject=/i.test(href));
  const addresses = new Set(mailLinks.map(({ href }) => MAIL_LINK.exec(href)[1].toLowerCase()));
  return (marked ?? (orOnly && addresses.size === 1 ? mailLinks[0] : null))?.href ?? null;
}
