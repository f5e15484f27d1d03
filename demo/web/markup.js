export { escapeUTF8 as escape } from 'entities';

/** The markup for a value that is present, and nothing for one that is not. */
export const when = (value, render) => (value ? render(value) : '');

export const each = (values, render) => values.map(render).join('\n');
