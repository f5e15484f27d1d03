import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startSampleWeb } from '../../demo/web';
import { addSearxng } from '../../demo/web/searchServices';
import { getApp } from '../../src/stores/app';
import { open } from '../../src/stores/navigation';
import { renderApp } from '../support/phone/renderApp';

let web;
beforeAll(async () => (web = await startSampleWeb()));
afterAll(() => web.close());

const press = async (role, name) => fireEvent.press((await screen.findAllByRole(role, { name }))[0]);

test('Neighbourhood, a thread, Discover, a Person and a topic work on a phone', async () => {
  renderApp();
  await screen.findByRole('tab', { name: 'Feeds' });
  const { sources, discover, settings } = getApp();
  await act(async () => {
    for (const name of ['marsh', 'crumb']) {
      await sources.follow((await sources.findFeeds(web.blogs[name].feedUrl)).feeds[0]);
    }
    open('People');
  });
  await screen.findByText(/Three blogs to make one/);
  await press('button', '1 reply');
  await screen.findByRole('heading', { name: 'Thread' });
  await press('button', 'Back');

  await press('tab', 'Discover');
  await screen.findByText('Listed by two people you read');
  await press('link', /Rights of Way/);
  await press('button', 'Follow');
  await waitFor(async () => expect(await sources.list()).toHaveLength(3));

  await press('tab', 'People');
  await press('link', /Ada Marsh/);
  await press('tab', 'Blogroll');
  await screen.findByRole('button', { name: /^Follow Wrong Fount/ });

  await act(async () => {
    await discover.connectService(addSearxng(web));
    open('Add', { url: 'ferry' });
  });
  expect(settings.get('searchService').kind).toBe('searxng');
  await press('button', 'Follow topic');
  await screen.findByText(/^Saltby ferry returns/);
});
