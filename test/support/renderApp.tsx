import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/components/AppProviders';
import { createFakeServices } from './fakeServices';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes. Pass the `services` of an earlier call to simulate a relaunch. */
export async function renderApp({ panels = [], url = '/', services = createFakeServices(panels) } = {}) {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return services;
}

/** Taps the control on the focused screen whose accessible name matches `name`. */
export async function tapControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Delivers both taps before the next render, as a phone does while its JavaScript thread is busy. */
export async function doubleTapControl(name) {
  const control = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime(0);
}

export async function typeText(fieldName, text) {
  fireEvent.changeText(screen.getByLabelText(fieldName), text);
  await advanceTime(0);
}
