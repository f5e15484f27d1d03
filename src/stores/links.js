import { copyText, openLink, shareLink } from '../platform/links';
import { attempt, toast } from './feedback';

export const visitLink = (url) => attempt(() => openLink(url));

export const copy = (text, message = 'Copied') =>
  attempt(async () => toast((await copyText(text)) ? message : 'Couldn’t copy that'));

export const share = ({ url, title }) =>
  attempt(async () => (await shareLink({ url, title })) || copy(url, 'Link copied'));
