import { screen } from '@testing-library/react-native';
import { buildBreaker } from '../support/factories';
import { buildAnswers, buildApplianceBreaker, buildReviewedPanel } from '../support/planningFactories';
import { renderApp, tapControl, typeText } from '../support/renderApp';

const WITHOUT_COOKING = {
  serviceLoadInput: buildAnswers({ answeredTopics: ['dryer', 'waterHeater', 'heating', 'cooling', 'other'] }),
};
const WITH_EMPTY_BREAKER = { breakers: [buildBreaker({ poles: 2, rating: 30, label: 'Laundry' })] };

async function openReview(panelFields) {
  const panel = buildReviewedPanel(panelFields);
  await renderApp({ panels: [panel], url: `/panel/${panel.id}/plan/home` });
}

function expectCompleteReview() {
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
}

test('answering what the result says is missing produces the verdict', async () => {
  const panel = buildReviewedPanel({ serviceLoadInput: buildAnswers({ floorAreaSqFt: null, servesWholeHome: null }) });
  await renderApp({ panels: [panel], url: `/panel/${panel.id}/plan/addition?kind=hotTub` });
  await tapControl('See if it fits');
  expect(screen.getByText('Your home’s floor area')).toBeOnTheScreen();

  await tapControl('Answer the questions');
  await tapControl(/^Floor area and service/);
  await typeText('Floor area', '1,800 sq ft');
  await tapControl(/^Yes/, 'radio');
  await tapControl('Save');
  await tapControl('Done');

  expect(screen.getByText('Likely fits')).toBeOnTheScreen();
});

test.each(['99', '20001'])('a floor area of %s cannot be saved', async (floorArea) => {
  await openReview();
  await tapControl(/^Floor area and service/);

  await typeText('Floor area', floorArea);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 100 to 20,000.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a missing type can be answered "gas or none"', async () => {
  await openReview(WITHOUT_COOKING);

  await tapControl('No electric cooking', 'switch');

  expectCompleteReview();
});

test('a missing type can be added with its typical nameplate', async () => {
  await openReview(WITHOUT_COOKING);

  await tapControl('Add an electric range or oven');
  await tapControl('Save');

  expect(screen.getByText('12,000 W · Not on your map')).toBeOnTheScreen();
});

test('deleting added equipment asks about its type again', async () => {
  await openReview(WITHOUT_COOKING);
  await tapControl('Add an electric range or oven');
  await tapControl('Save');

  await tapControl(/^Range or oven/);
  await tapControl('Delete');

  expect(screen.getByText(/^Still missing: Your cooking/)).toBeOnTheScreen();
});

test('an empty double-pole breaker can be marked spare', async () => {
  await openReview(WITH_EMPTY_BREAKER);

  await tapControl(/^Laundry/);
  await tapControl(/^Mark as spare/);

  expectCompleteReview();
});

test('equipment that was added earlier can be put on an empty breaker', async () => {
  const unmappedLoads = [{ name: 'Dryer', category: 'dryer', va: 5000 }];
  await openReview({ ...WITH_EMPTY_BREAKER, serviceLoadInput: buildAnswers({ unmappedLoads }) });

  await tapControl(/^Laundry/);
  await tapControl('It’s the Dryer that I added');

  expect(screen.getByText(/^5,000 W/)).toHaveTextContent('5,000 W · 30 A breaker');
});

test('an identified breaker is listed with its category, nameplate and rating', async () => {
  await openReview(WITH_EMPTY_BREAKER);

  await tapControl(/^Laundry/);
  await tapControl('Say what it feeds');
  await tapControl('Dryer', 'radio');
  await tapControl('Save');

  expect(screen.getByText('Dryer · 5,000 W · 30 A breaker')).toBeOnTheScreen();
});

test('the HVAC preset takes the typical nameplate of the chosen kind', async () => {
  await openReview({ breakers: [buildApplianceBreaker(1, { name: 'HVAC', presetKey: 'hvac', watts: 3500 })] });

  await tapControl(/^HVAC, Kind unknown/);
  await tapControl('Heat pump', 'radio');

  expect(screen.getByLabelText('Nameplate watts')).toHaveDisplayValue('5832');
});
