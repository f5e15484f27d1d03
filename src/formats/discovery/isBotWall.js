const CHALLENGE =
  /<title>\s*(?:just a moment|attention required|one moment,? please|vercel security checkpoint|making sure you(?:'|&#39;)re not a bot|ddos-guard|checking your browser|bot verification|human verification|sucuri website firewall)|_cf_chl_opt|cf-browser-verification|anubis_challenge|captcha-delivery\.com|px-captcha|\/\.well-known\/sgcaptcha|incapsula incident id/i;
const REFUSAL =
  /captcha|cloudflare|mod_?security|access denied|not a (?:ro)?bot|are (?:you )?(?:a )?human|enable javascript|checking your browser|challenge|automated|unusual traffic|been blocked/i;
const LONGEST_CHALLENGE = 65536;

/** Whether a response is a check for people, sent in place of what was asked for. */
export function isBotWall({ status, headers = {}, text = '' }) {
  if (
    headers['cf-mitigated'] === 'challenge' ||
    headers['x-amzn-waf-action'] ||
    headers['x-vercel-mitigated']
  )
    return true;
  const start = text.slice(0, LONGEST_CHALLENGE);
  // A feed or a long article may be about these walls, and quote them.
  const isOrdinary =
    status === 200 &&
    (text.length > LONGEST_CHALLENGE || /<(?:rss|feed|rdf:RDF|article)[\s>]|^\s*\{/.test(start));
  if (!isOrdinary && CHALLENGE.test(start)) return true;
  if (status === 403 || status === 406) return REFUSAL.test(start);
  return (status === 429 || status === 503) && /captcha|checking your browser/i.test(start);
}
