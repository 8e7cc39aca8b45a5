import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createSampleHome } from '@/services/panel/sampleHome';
import { buildPanel, createTestId } from '../support/factories';
import { renderApp, tapControl, typeText } from '../support/renderApp';

async function openAddition(name, panelFields = {}, otherPanels = []) {
  const panel = { ...createSampleHome(createTestId), ...panelFields };
  await renderApp({ panels: [panel, ...otherPanels], url: `/panel/${panel.id}` });
  await tapControl('Will it fit?');
  await tapControl(name);
}

async function openResult(...additionArguments) {
  await openAddition(...additionArguments);
  await tapControl('See if it fits');
}

async function addPlan(destination) {
  await tapControl('Add to panel as planned');
  await tapControl(destination);
}

test('the sample home gets an answer for a 48 A charger in three taps', async () => {
  await openResult(/^EV charger/);

  expect(screen.getByText('Your panel has room for an EV charger')).toBeOnTheScreen();
});

test('with a 100 A main, the result says what to ask an electrician about', async () => {
  await openResult(/^EV charger/, { mainRating: 100 });

  expect(screen.getByText('Unlikely to fit')).toBeOnTheScreen();
  expect(screen.getByText('Load management')).toBeOnTheScreen();
});

test('a maximum breaker size below the minimum circuit amps blocks the result', async () => {
  await openAddition(/^Heat pump/);

  await typeText('Maximum breaker size', '20');

  expect(screen.getByRole('alert')).toHaveTextContent(/below the minimum circuit amps/);
  expect(screen.getByRole('button', { name: 'See if it fits' })).toBeDisabled();
});

test('a heat pump replaces the air conditioner by default', async () => {
  await openResult(/^Heat pump/);

  expect(screen.getByText(/replaces Central AC/)).toBeOnTheScreen();
});

test('a plan that replaces equipment is offered only in a copy', async () => {
  await openResult(/^Heat pump/);

  await tapControl('Add to panel as planned');

  expect(screen.getByRole('button', { name: /^In / })).toHaveTextContent(/In a copy of Sample home/);
});

test('a full panel cannot take the plan', async () => {
  await openResult(/^Hot tub/, { slotCount: 18 });

  expect(screen.getByText('Needs space')).toBeOnTheScreen();
  expect(screen.queryByText('Add to panel as planned')).toBeNull();
});

test('an added plan appears in the enclosure as planned', async () => {
  await openResult(/^Hot tub/);

  await addPlan(/^In this panel/);

  expect(screen.getByRole('button', { name: /^Slot 19\/21, Hot tub, planned/ })).toBeOnTheScreen();
});

test('a planned breaker can be marked installed', async () => {
  await openResult(/^Dryer/);
  await addPlan(/^In this panel/);
  await tapControl(/^Slot 19\/21,/);

  await tapControl('Mark as installed');
  await tapControl('Back');

  expect(screen.getByRole('button', { name: /^Slot 19\/21, Dryer, 240 V/ })).toBeOnTheScreen();
});

test('a copy at the panel limit shows the limit notice', async () => {
  await openResult(
    /^Hot tub/,
    {},
    Array.from({ length: 9 }, () => buildPanel()),
  );

  await addPlan(/^In a copy/);

  expect(screen.getByText('Limit of 10 panels reached — delete one first.')).toBeOnTheScreen();
});

test('"How we worked it out" shows each line with its code section', async () => {
  await openResult(/^EV charger/);

  await tapControl(/^How we worked it out/);

  expect(screen.getAllByText('Lights and outlets: 1,800 sq ft × 3')[0]).toBeOnTheScreen();
  expect(screen.getAllByText('220.82(B)')[0]).toBeOnTheScreen();
});

test('the shared text has the verdict and the total of each method', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openResult(/^EV charger/);

  await tapControl('Share the result');

  expect(shareSpy).toHaveBeenCalledWith({
    message: expect.stringMatching(/Likely fits.*220\.82.*= 124 A.*220\.83.*= 104 A.*120\.82.*= 144 A/s),
  });
});

test('comparing a panel with its planned copy lists the added circuit', async () => {
  await openResult(/^Hot tub/);
  await addPlan(/^In a copy/);
  await tapControl('Back');

  await tapControl('Actions for Sample home');
  await tapControl('Compare');
  await tapControl(/^Sample home \(copy\)/);

  expect(screen.getByText('50 A · 240 V · Planned')).toBeOnTheScreen();
});
