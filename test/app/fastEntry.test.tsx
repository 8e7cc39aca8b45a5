import { screen } from '@testing-library/react-native';
import { buildBreaker, buildPanel } from '../support/factories';
import { FULL_SCHEDULE, GARAGE_SCHEDULE, MAIN_LUG_SCHEDULE, QUAD_SCHEDULE } from '../support/panelSchedules';
import { getOption, listControlNames, readSavedPanels, renderPanel } from '../support/panelScreens';
import { advanceTime, renderApp, tapControl, typeText } from '../support/renderApp';

const TYPE_OPTIONS = {
  fullSize: { 1: /^Single-pole/, 2: /^Double-pole/ },
  thin: { 1: /^Two thin switches/, 2: /^Four thin switches: middle pair/ },
};

/** Selects the option unless it is already selected, and returns the number of taps. */
async function selectOption(name) {
  const isCollapsed = screen.queryByLabelText(name) === null;
  if (isCollapsed) await tapControl('Other sizes and types');
  const isSelected = screen.getByLabelText(name).props.accessibilityState.checked;
  if (!isSelected) await tapControl(name, 'radio');
  return Number(isCollapsed) + Number(!isSelected);
}

/** Opens the form for `slot` unless it is already open, and returns the number of taps. */
async function openSlot(slot) {
  if (screen.queryByText(new RegExp(`^Slot ${slot}[AB]? · `))) return 0;
  const isOtherSlotOpen = screen.queryByText('Add breaker') !== null;
  if (isOtherSlotOpen) await tapControl('Done');
  await tapControl(`Slot ${slot}, empty`);
  return Number(isOtherSlotOpen) + 1;
}

/** Returns the number of taps, including one to focus the label field. */
async function enterBreaker({ slot, slotPosition, poles, rating, label, protectionType, subpanelId }) {
  let tapCount = await openSlot(slot);
  if (label !== '') {
    await typeText('Label (optional)', label);
    tapCount += 1;
  }
  tapCount += await selectOption(TYPE_OPTIONS[slotPosition ? 'thin' : 'fullSize'][poles]);
  tapCount += await selectOption(new RegExp(`^${rating} A`));
  if (protectionType === 'dual') tapCount += await selectOption('Dual');
  if (subpanelId === 'garage') tapCount += await selectOption(/^Garage,/);
  // Without a pause, saving an unchanged form would count as the second tap of a double tap.
  await advanceTime(500);
  await tapControl(/^Save and (add next|finish)$/);
  return tapCount + 1;
}

async function enterBreakers(breakers) {
  let tapCount = 0;
  for (const breaker of breakers) tapCount += await enterBreaker(breaker);
  return tapCount;
}

async function openNewPanelForm(name) {
  await tapControl('New panel');
  await typeText('Name', name);
  await tapControl('Other sizes');
}

describe('"Save and add next"', () => {
  test('goes to the next free slot down the same side', async () => {
    await renderPanel({ breakers: [buildBreaker({ slot: 3 })] });
    await tapControl('Slot 1, empty');

    await tapControl('Save and add next');

    expect(screen.getByText('Slot 5 · Left side, row 3')).toBeOnTheScreen();
  });

  test('goes to the top of the other side after the last slot', async () => {
    await renderPanel({ slotCount: 4 });
    await tapControl('Slot 3, empty');

    await tapControl('Save and add next');

    expect(screen.getByText('Slot 2 · Right side, row 1')).toBeOnTheScreen();
  });

  test('keeps the rating and clears the label', async () => {
    await renderPanel();
    await tapControl('Slot 1, empty');
    await typeText('Label (optional)', 'Attic');
    await tapControl(/^15 A/, 'radio');

    await tapControl('Save and add next');

    expect(getOption(/^15 A/)).toBeChecked();
    expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('');
  });

  test('becomes "Save and finish" in the last free slot', async () => {
    await renderPanel({ slotCount: 4, breakers: [buildBreaker({ poles: 2 }), buildBreaker({ slot: 2 })] });
    await tapControl('Slot 4, empty');

    await tapControl('Save and finish');

    expect(listControlNames('switch')).toEqual(['Slot 1/3 breaker', 'Slot 2 breaker', 'Slot 4 breaker']);
  });
});

describe('a real schedule can be entered', () => {
  test('a full 40-slot panel, in at most 3 taps per breaker', async () => {
    const services = await renderApp();
    await openNewPanelForm('Full panel');
    await tapControl(/^40,/, 'radio');
    await tapControl('Save');

    const tapCount = await enterBreakers(FULL_SCHEDULE.breakers);

    expect(await readSavedPanels(services)).toMatchObject([FULL_SCHEDULE]);
    expect(tapCount / FULL_SCHEDULE.breakers.length).toBeLessThanOrEqual(3);
  });

  test('an 8-slot garage panel without a main breaker', async () => {
    const services = await renderApp();
    await openNewPanelForm('Garage');
    await tapControl('8', 'radio');
    await tapControl('100 A', 'radio');
    await tapControl('No main breaker', 'switch');
    await tapControl('Save');

    await enterBreakers(GARAGE_SCHEDULE.breakers);

    expect(await readSavedPanels(services)).toMatchObject([GARAGE_SCHEDULE]);
  });

  test('a 32-slot panel with a quad and a feeder', async () => {
    const services = await renderApp({ panels: [buildPanel({ id: 'garage', name: 'Garage' })] });
    await openNewPanelForm('House with a quad');
    await tapControl('32', 'radio');
    await tapControl('Save');
    const breakers = QUAD_SCHEDULE.breakers.map((breaker) => ({
      ...breaker,
      subpanelId: breaker.slot === 5 ? 'garage' : null,
    }));

    await enterBreakers(breakers);

    expect(await readSavedPanels(services)).toMatchObject([{ id: 'garage' }, { ...QUAD_SCHEDULE, breakers }]);
  });

  test('a 48-slot panel without a main breaker', async () => {
    const services = await renderApp();
    await openNewPanelForm('Large house');
    await tapControl('42', 'radio');
    await tapControl('More slots');
    await tapControl('More slots');
    await tapControl('More slots');
    await tapControl('No main breaker', 'switch');
    await tapControl('Save');

    await enterBreakers(MAIN_LUG_SCHEDULE.breakers);

    expect(await readSavedPanels(services)).toMatchObject([MAIN_LUG_SCHEDULE]);
  });
});
