import { screen } from '@testing-library/react-native';
import { FEATURES } from '../../src/features';
import { renderApp } from '../support/phone/renderApp';

test('features start once, though Android draws the app anew when it recreates its activity', async () => {
  const starts = FEATURES.filter((feature) => feature.start).map((feature) => jest.spyOn(feature, 'start'));
  for (let drawing = 0; drawing < 2; drawing += 1) {
    const { unmount } = renderApp();
    await screen.findByRole('tab', { name: 'Today' });
    unmount();
  }
  expect(new Set(starts.map((start) => start.mock.calls.length))).toEqual(new Set([1]));
});
