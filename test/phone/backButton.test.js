import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { navigationRef, open } from '../../src/stores/navigation';
import { renderApp } from '../support/phone/renderApp';

test('the system’s Back closes the post beside a list before it leaves the list', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => act(async () => listening.mock.calls.findLast(([, onBack]) => onBack()));
  renderApp();
  await screen.findByRole('tab', { name: 'Saved' });
  await act(async () => open('Saved', { post: 'gone' }));
  await screen.findByText('This post isn’t on this device');

  await pressBack();
  expect(screen.queryByText('This post isn’t on this device')).toBeNull();
  expect(navigationRef.getCurrentRoute().name).toBe('Saved');
  await pressBack();
  expect(navigationRef.getCurrentRoute().name).toBe('Today');
});
