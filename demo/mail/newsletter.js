import { page } from '../web/pages.js';

const NAME = 'The Tide Table (sample)';
const FORM = `<p>A short letter from the shore, when there is something to report.</p>
<form action="/subscribe"><label>Your email address <input name="to" type="email" required></label>
<button>Subscribe</button></form>`;

const issue = (unsubscribeUrl) => `<table width="100%"><tr><td align="center"><table width="600"><tr><td>
<p>The spring tides came a day after the new moon, as they always do, and went out so far that the old
causeway stood clear of the water for most of an hour. Three people walked it. Two came back dry.</p>
<h2>Low water this week</h2>
<table><tr><th>Day</th><th>Time</th><th>Height</th></tr>
<tr><td>Friday</td><td>06:40</td><td>0.4 m</td></tr><tr><td>Saturday</td><td>07:25</td><td>0.3 m</td></tr></table>
<p>This is a sample newsletter, and its tides are fiction. <a href="${unsubscribeUrl}">Unsubscribe</a></p>
</td></tr></table></td></tr></table><img src="https://tides.example/open.gif" width="1" height="1">`;

/** A site that mails a confirmation link to whoever subscribes, and an issue once it is followed. */
export function addNewsletter(web, mailbox) {
  const link = (path, to) => web.address('tides', `${path}?to=${encodeURIComponent(to)}`);
  const mail = (to, fields) =>
    mailbox.deliver({ from: { name: NAME, address: 'post@tides.example' }, to, ...fields });

  const pages = {
    '/': () => FORM,
    async '/subscribe'(to) {
      await mail(to, {
        subject: 'Confirm your subscription',
        text: `Follow this link to confirm:\n\n${link('/confirm', to)}`,
      });
      return '<p>Check your newsletters for a confirmation link.</p>';
    },
    async '/confirm'(to) {
      const unsubscribe = link('/unsubscribe', to);
      await mail(to, {
        subject: 'The causeway comes up for air',
        html: issue(unsubscribe),
        headers: { 'List-Unsubscribe': `<${unsubscribe}>` },
      });
      return '<p>You are subscribed, and the first issue is on its way.</p>';
    },
    '/unsubscribe': () => '<p>You are unsubscribed.</p>',
  };

  return web.addSite('tides', async (request, response, { pathname, searchParams }) => {
    if (pathname === '/favicon.ico') return { status: 204 };
    const content = await pages[pathname]?.(searchParams.get('to'));
    return content ? page({ title: NAME, body: `<main><h1>${NAME}</h1>${content}</main>` }) : { status: 404 };
  });
}
