import { screen } from '@testing-library/react-native';
import { renderApp, tapControl, typeText } from '../support/renderApp';

test('a new 40-slot panel shows 40 empty slots', async () => {
  await renderApp();

  await tapControl('New panel');
  await typeText('Name', 'Main house');
  await tapControl(/^40,/, 'radio');
  await tapControl('Save');

  expect(screen.getAllByLabelText(/^Slot \d+, empty$/)).toHaveLength(40);
});

test('switching off the toaster clears the red circuit of the sample home', async () => {
  await renderApp();
  await tapControl('Try a sample home');
  await tapControl('1 circuit could trip');

  await tapControl('Toaster', 'switch');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '50%, OK' });
});
