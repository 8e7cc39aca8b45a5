import * as fc from 'fast-check';
import { createDirectoryFile } from '@/services/directory/directoryFile';
import { listAllSlots } from '@/services/panel/placement';
import { createSampleHome } from '@/services/panel/sampleHome';
import { panelArbitrary, PROPERTY_OPTIONS } from '../../support/arbitraries';
import { buildBreaker, buildDevice, buildPanel, buildPanelsById, createTestId } from '../../support/factories';
import { readPdfPages } from '../../support/pdfReader';

const PAGE_CENTER_X = 306;
const FOOTER_TOP_Y = 50;

async function renderBytes(panel) {
  return (await createDirectoryFile(panel, buildPanelsById(panel), new Date(2027, 0, 8))).bytes;
}

async function renderPages(panel) {
  return readPdfPages(await renderBytes(panel));
}

function buildLabeledPanel(label) {
  return buildPanel({ breakers: [buildBreaker({ label })] });
}

function findItem(page, expectedText) {
  return page.items.find(({ text }) => text === expectedText);
}

test('the sample home prints as a card and a room list on US Letter pages', async () => {
  expect(await renderPages(createSampleHome(createTestId))).toMatchObject([
    {
      width: 612,
      height: 792,
      texts: expect.arrayContaining(['Loadline', 'Sample home', 'Range', '40 A', 'GFCI', '9B']),
    },
    { width: 612, height: 792, texts: expect.arrayContaining(['Kitchen', 'Electric range', '3/5', 'Page 2 of 2']) },
  ]);
});

test('odd slots are on the left and even slots on the right', async () => {
  const breakers = [buildBreaker({ slot: 3, label: 'Odd' }), buildBreaker({ slot: 4, label: 'Even' })];

  const [page] = await renderPages(buildPanel({ breakers }));

  expect(findItem(page, 'Odd').x).toBeLessThan(PAGE_CENTER_X);
  expect(findItem(page, 'Even').x).toBeGreaterThan(PAGE_CENTER_X);
});

test('48 slots of tandems fit above the footer of one page', async () => {
  const breakers = listAllSlots(48).flatMap((slot) =>
    ['A', 'B'].map((slotPosition) => buildBreaker({ slot, slotPosition, devices: [buildDevice({ name: 'Lamp' })] })),
  );

  const [page] = await renderPages(buildPanel({ slotCount: 48, breakers }));

  expect(page.items.filter(({ text, y }) => text === 'Lamp' && y > FOOTER_TOP_Y)).toHaveLength(96);
});

test('84 slots are divided evenly between two pages', async () => {
  const pages = await renderPages(buildPanel({ slotCount: 84 }));

  const slotsByPage = pages.map(({ texts }) => texts.map(Number).filter(Number.isInteger));
  expect(slotsByPage).toEqual([listAllSlots(42), listAllSlots(84).slice(42)]);
});

test('a double-pole breaker that crosses the page break is on both pages', async () => {
  const breakers = [buildBreaker({ slot: 41, poles: 2, label: 'Dryer' })];

  const pages = await renderPages(buildPanel({ slotCount: 84, breakers }));

  expect(pages.map(({ texts }) => texts.includes('Dryer'))).toEqual([true, true]);
});

test.each(['Café “Niño’s” – Größe', 'a) Tj \\ (b'])('prints the label %s unchanged', async (label) => {
  const [page] = await renderPages(buildLabeledPanel(label));

  expect(page.texts).toContain(label);
});

test('draws an accent that the font lacks on its base letter', async () => {
  const accentedBytes = await renderBytes(buildLabeledPanel('Lānai'));

  expect((await readPdfPages(accentedBytes))[0].texts).toContain('Lanai');
  expect(accentedBytes.length).toBeGreaterThan((await renderBytes(buildLabeledPanel('Lanai'))).length);
});

test('a label that is too wide prints whole at a smaller size', async () => {
  const label = 'W'.repeat(30);

  const [page] = await renderPages(buildLabeledPanel(label));

  expect(findItem(page, label).fontSize).toBeCloseTo(6.9, 1);
});

describe('a breaker with 100 devices in one room', () => {
  const names = Array.from({ length: 100 }, (_, index) => `Lamp ${index}`);
  const devices = names.map((name) => buildDevice({ name, room: 'Hall' }));
  const panel = buildPanel({ breakers: [buildBreaker({ devices })] });

  test('has a shortened description on the card', async () => {
    const [cardPage] = await renderPages(panel);

    expect(cardPage.texts).toContainEqual(expect.stringMatching(/Lamp.*…$/));
  });

  test('has every device in the room list', async () => {
    const [, ...roomPages] = await renderPages(panel);

    expect(roomPages.flatMap(({ texts }) => texts.filter((text) => text.startsWith('Lamp')))).toEqual(names);
  });

  test('repeats the name of the room in each column', async () => {
    const [, ...roomPages] = await renderPages(panel);

    expect(roomPages.map(({ texts }) => texts.filter((text) => text.startsWith('Hall')))).toEqual([
      ['Hall', 'Hall (continued)'],
      ['Hall (continued)'],
    ]);
  });
});

test('the same panel and date give the same bytes', async () => {
  const panel = createSampleHome(createTestId);

  expect(await renderBytes(panel)).toEqual(await renderBytes(panel));
});

test('every text of any valid panel starts within the page margins', async () => {
  const property = fc.asyncProperty(panelArbitrary, async (panel) => {
    const items = (await renderPages(panel)).flatMap((page) => page.items);

    expect(items.filter(({ x, y }) => x < 36 || x > 576 || y < 36 || y > 756)).toEqual([]);
  });

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
});
