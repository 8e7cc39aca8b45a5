import { screen } from '@testing-library/react-native';
import { renderPanel } from '../support/panelScreens';
import { tapControl, typeText } from '../support/renderApp';
import { pressAndroidBack } from '../support/systemEvents';

beforeEach(() => renderPanel({ id: 'home' }));

test('back leaves a panel', async () => {
  await pressAndroidBack();

  expect(screen).toHavePathname('/');
});

test('back closes the action sheet and stays on the screen', async () => {
  await tapControl('Actions for Main house');

  await pressAndroidBack();

  expect(screen.queryByText('Duplicate')).not.toBeOnTheScreen();
  expect(screen).toHavePathname('/panel/home');
});

test('back cancels a confirmation', async () => {
  await tapControl('Actions for Main house');
  await tapControl('Delete');

  await pressAndroidBack();

  expect(screen.queryByText('Delete Main house?')).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Main house' })).toBeOnTheScreen();
});

test('back asks before leaving a changed form', async () => {
  await tapControl('Slot 1, empty');
  await typeText('Label (optional)', 'Attic');

  await pressAndroidBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
