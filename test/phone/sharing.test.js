import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter } from 'react-native';
import { addAlmanac, samplePdf } from '../../demo/services/saving';
import { startSampleWeb } from '../../demo/web';
import { startApp } from '../../src/setup';
import { renderApp } from '../support/phone/renderApp';
import { shareToApp } from '../support/phone/shareMenu';
import { articlePage } from '../support/savingWeb';

let web, at, app, save;

beforeAll(async () => {
  web = await startSampleWeb({ samples: false });
  at = addAlmanac(web);
  app = await startApp();
  save = jest.spyOn(app.saving, 'save');
});
beforeEach(() => save.mockClear());
afterAll(() => app.close().then(web.close));

const readLater = () => app.posts.page({ mark: 'saved' });
const settled = () => act(() => app.saving.settled());

async function openApp() {
  renderApp();
  await screen.findByText('Paste address');
}

test('a share that starts the app is saved once, with no feed followed, and not again at the next start', async () => {
  shareToApp({ url: at('/marsh-map'), title: 'A map' });
  renderApp();
  await screen.findByText(/^Saved “(A map|How to read a marsh map)”$/);
  await settled();
  const [page] = await readLater();
  expect([page.url, page.title]).toEqual([at('/marsh-map'), 'How to read a marsh map']);
  expect(Object.values(await app.saving.offlineImages(page.id))).toEqual([expect.stringMatching(/^file:/)]);

  screen.unmount();
  await openApp();
  expect(save).toHaveBeenCalledTimes(1);
  expect(await readLater()).toHaveLength(1);
});

test('a share to the running app is saved once, its selection is a highlight, and Undo takes it back', async () => {
  web.override('almanac', '/second', articlePage('Second'));
  await openApp();
  act(() => shareToApp({ url: at('/second'), title: 'Second', selection: 'on a quiet evening' }));
  await screen.findByText('Saved “Second” with your highlight');
  await settled();
  const [page] = await readLater();
  expect(await app.annotations.highlightsOf(page.id)).toMatchObject([{ text: 'on a quiet evening' }]);
  expect(save).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByText('Undo'));
  await waitFor(async () => expect(await readLater()).toHaveLength(1));
});

test('a shared PDF is kept as a file', async () => {
  const file = new File(Paths.cache, 'Tide table.pdf');
  const bytes = new Uint8Array(samplePdf('Sample'));
  file.create({ intermediates: true });
  file.write(bytes);
  await openApp();
  act(() =>
    shareToApp({
      file: { uri: file.uri, name: 'Tide table.pdf', type: 'application/pdf', size: bytes.length },
    }),
  );
  await screen.findByText('Saved “Tide table.pdf”');
  await settled();
  const copy = await app.saving.copyOf((await readLater())[0].id);
  expect([...(await app.files.read(copy.file.path))]).toEqual([...bytes]);
});

test('a share with nothing to save says so', async () => {
  await openApp();
  act(() => shareToApp({ text: 'Buy milk' }));
  expect(await screen.findByText(/no web address, PDF or image/)).toBeTruthy();
});

test('the save link waits for a tap', async () => {
  await openApp();
  act(() =>
    DeviceEventEmitter.emit('url', { url: `blogrssreader://save?url=${encodeURIComponent(at('/planner'))}` }),
  );
  await screen.findByText(at('/planner'));
  expect(save).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Link only')).toBeTruthy();
  await settled();
});
