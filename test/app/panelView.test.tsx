import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildBreaker, buildDevice } from '../support/factories';
import { getButton, getSwitch, listControlNames, renderPanel } from '../support/panelScreens';
import { tapControl } from '../support/renderApp';

function buildLoadedBreaker(slot, watts) {
  return buildBreaker({ slot, label: 'Outlets', devices: [buildDevice({ watts })] });
}

test('tapping a handle switches the breaker off and removes its load from the totals', async () => {
  await renderPanel({ breakers: [buildLoadedBreaker(1, 1200), buildLoadedBreaker(2, 480)] });

  await tapControl('Slot 1 breaker', 'switch');

  expect(getSwitch('Slot 1 breaker')).not.toBeChecked();
  expect(within(getButton(/^Slot 1,/)).getByText('OFF')).toBeOnTheScreen();
  expect(screen.getByLabelText('On now: 480 W')).toBeOnTheScreen();
  expect(screen.getByLabelText('Main: 2.0 A')).toBeOnTheScreen();
});

test.each([
  ['green', 1200, '-50%', '#3DD68C'],
  ['yellow', 1680, '-30%', '#FFC53D'],
  ['red', 3000, '0%', '#FF6B61'],
])(
  'the bar of a 20 A breaker is %s at %i W, with its fill offset by %s',
  async (_status, watts, translateX, backgroundColor) => {
    await renderPanel({ breakers: [buildLoadedBreaker(1, watts)] });

    // The bar is decorative. Its fill is the only part of the tile that has a transform.
    const fill = getButton(/^Slot 1,/).find(
      ({ type, props }) => type === 'View' && StyleSheet.flatten(props.style)?.transform !== undefined,
    );
    expect(fill).toHaveStyle({ transform: [{ translateX }], backgroundColor });
  },
);

describe('summary counts', () => {
  const breakers = [buildLoadedBreaker(1, 2280), buildLoadedBreaker(2, 1680), buildLoadedBreaker(7, 2160)];

  test('a count of one opens that circuit', async () => {
    await renderPanel({ breakers });

    await tapControl('1 circuit could trip');

    expect(screen.getByRole('heading', { name: 'Slot 1' })).toBeOnTheScreen();
  });

  test('a larger count lists those circuits', async () => {
    await renderPanel({ breakers });

    await tapControl('2 circuits near limit');

    expect(listControlNames('button', /^Outlets/)).toEqual([
      'Outlets, Slot 2 · Right side, row 1, 70%, Near limit',
      'Outlets, Slot 7 · Left side, row 4, 90%, Near limit',
    ]);
  });

  test('a count of zero is disabled', async () => {
    await renderPanel();

    expect(getButton('0 circuits could trip')).toBeDisabled();
  });
});

describe('legs', () => {
  const unevenPanel = { mainRating: 60, breakers: [1, 2, 5, 6].map((slot) => buildLoadedBreaker(slot, 1650)) };

  test('the main breaker shows both legs, and names one that is worse than the main figure', async () => {
    await renderPanel(unevenPanel);

    expect(screen.getByRole('summary')).toHaveAccessibleName(
      'Main breaker, 27.5 A, 46% of 60 A, leg 1 55.0 A, leg 2 0.0 A, Uneven load: leg 1 could trip',
    );
  });

  test('the list names a leg that is worse than the main figure', async () => {
    await renderPanel(unevenPanel);

    await tapControl('Back');

    expect(getButton(/^Main house,.* Uneven load: leg 1 could trip/)).toBeOnTheScreen();
  });
});
