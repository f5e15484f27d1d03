const tls = (host, port) => ({ host, port, security: 'tls' });
const servers = (imapHost, smtpHost) => ({ imap: tls(imapHost, 993), smtp: tls(smtpHost, 465) });
const under = (domain) => servers(`imap.${domain}`, `smtp.${domain}`);
const submission = (host) => ({ host, port: 587, security: 'starttls' });

const appPassword = (where) => `Your usual password will not work. Make an app password ${where}.`;
const NO_PASSWORDS = 'Other apps may not sign in with a password. Use your mail app instead.';
const ALLOW_IMAP = 'First allow IMAP access in the settings of your webmail.';
const AUTHORISATION_CODE =
  'Turn on IMAP and SMTP in the settings of your webmail, and use the authorisation code it gives.';
const USUAL_PASSWORD = 'Use your mailbox password, or an app password if you have two-step sign-in on.';

const PROVIDERS = [
  {
    name: 'Gmail',
    domains: /^(gmail|googlemail)\.com$/,
    ...under('gmail.com'),
    help: appPassword('in your Google Account, after turning on 2-Step Verification'),
  },
  {
    name: 'iCloud',
    domains: /^(icloud|me|mac)\.com$/,
    imap: { ...tls('imap.mail.me.com', 993), localUser: true },
    smtp: submission('smtp.mail.me.com'),
    help: appPassword('in your Apple Account, under Sign-In and Security'),
  },
  {
    name: 'Yahoo',
    domains:
      /^(yahoo\.(com|ca|de|es|fr|ie|in|it|se|co\.(uk|in|nz)|com\.(ar|au|br|mx|sg))|(ymail|rocketmail)\.com)$/,
    ...under('mail.yahoo.com'),
    help: appPassword('under Account security at Yahoo'),
  },
  {
    name: 'AOL',
    domains: /^(aol|aim)\.com$/,
    ...under('aol.com'),
    help: appPassword('under Account security at AOL'),
  },
  {
    name: 'Fastmail',
    domains: /^fastmail\.(com|fm)$/,
    ...under('fastmail.com'),
    help: appPassword('with mail access in Fastmail’s settings, under Privacy & Security'),
  },
  {
    name: 'GMX',
    domains: /^gmx\.(net|de|at|ch)$/,
    ...servers('imap.gmx.net', 'mail.gmx.net'),
    help: ALLOW_IMAP,
  },
  {
    name: 'GMX',
    domains: /^gmx\.(com|us|co\.uk|fr|es)$/,
    ...servers('imap.gmx.com', 'mail.gmx.com'),
    help: ALLOW_IMAP,
  },
  {
    name: 'WEB.DE',
    domains: /^web\.de$/,
    imap: { ...tls('imap.web.de', 993), localUser: true },
    smtp: { ...submission('smtp.web.de'), localUser: true },
    help: ALLOW_IMAP,
  },
  { name: 'Zoho', domains: /^zoho(mail)?\.com$/, ...under('zoho.com'), help: ALLOW_IMAP },
  { name: 'Zoho', domains: /^zoho(mail)?\.eu$/, ...under('zoho.eu'), help: ALLOW_IMAP },
  {
    name: 'Yandex',
    domains: /^(yandex\.(com|ru|by|kz)|ya\.ru)$/,
    ...under('yandex.com'),
    help: `${ALLOW_IMAP} Then make an app password in Yandex ID.`,
  },
  {
    name: 'Mail.ru',
    domains: /^(mail|inbox|list|bk)\.ru$/,
    ...under('mail.ru'),
    help: appPassword('in the security settings at Mail.ru'),
  },
  { name: 'QQ Mail', domains: /^(qq|foxmail)\.com$/, ...under('qq.com'), help: AUTHORISATION_CODE },
  { name: '163 Mail', domains: /^163\.com$/, ...under('163.com'), help: AUTHORISATION_CODE },
  {
    name: 'Posteo',
    domains: /^posteo\.[a-z]{2,3}$/,
    ...servers('posteo.de', 'posteo.de'),
    help: USUAL_PASSWORD,
  },
  { name: 'mailbox.org', domains: /^mailbox\.org$/, ...under('mailbox.org'), help: USUAL_PASSWORD },
  { name: 'Outlook', domains: /^(outlook|hotmail|live|msn)\.(com|[a-z]{2}|com?\.[a-z]{2})$/ },
  { name: 'Proton Mail', domains: /^(proton\.me|protonmail\.(com|ch)|pm\.me)$/ },
  { name: 'Tuta', domains: /^(tuta\.(com|io)|tutanota\.(com|de)|tutamail\.com|keemail\.me)$/ },
  { name: 'HEY', domains: /^hey\.com$/ },
];

/**
 * The settings for an address: `{ name, help, imap, smtp }`, without servers for a provider that
 * allows no password sign-in, or null when the provider is not known.
 */
export function presetFor(address) {
  const [localPart, domain] = address.trim().toLowerCase().split('@');
  const provider = PROVIDERS.find(({ domains }) => domains.test(domain ?? ''));
  if (!provider) return null;
  const { name, help, imap, smtp } = provider;
  if (!imap) {
    return { name, help: NO_PASSWORDS };
  }
  const withUser = ({ localUser, ...server }) => ({
    ...server,
    user: localUser ? localPart : `${localPart}@${domain}`,
  });
  return { name, help, imap: withUser(imap), smtp: withUser(smtp) };
}

/** The usual kind of TLS on a well-known port, or undefined for any other. */
export const securityOfPort = (port) =>
  ({ 993: 'tls', 465: 'tls', 143: 'starttls', 587: 'starttls', 25: 'starttls' })[port];
