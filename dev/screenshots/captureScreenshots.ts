import { parseArgs } from 'node:util';
import type { ColorScheme } from '@/components/theme/colors';
import { type Browser, chromium } from '@playwright/test';
import { getLaunchOptions } from '../preview/chromium';
import { startPreviewServer } from '../preview/previewServer';
import { createStorageState } from '../preview/storageState';
import { CIRCUIT_SCENARIOS } from './circuitScenarios';
import { FILE_SCENARIOS } from './fileScenarios';
import { PANEL_SCENARIOS } from './panelScenarios';
import { PLANNING_SCENARIOS } from './planningScenarios';
import type { Scenario } from './scenario';

const SCENARIOS = [...PANEL_SCENARIOS, ...CIRCUIT_SCENARIOS, ...PLANNING_SCENARIOS, ...FILE_SCENARIOS];
const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 640, 390: 800, 820: 1180 };
const ANIMATION_DURATION_MS = 400;

interface Variant {
  width: number;
  colorScheme: ColorScheme;
}

async function captureScenario(
  browser: Browser,
  url: string,
  scenario: Scenario,
  { width, colorScheme }: Variant,
): Promise<void> {
  const page = await browser.newPage({
    viewport: { width, height: scenario.viewportHeight ?? HEIGHTS_BY_WIDTH[width] ?? 2 * width },
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme,
    reducedMotion: 'reduce',
    storageState: createStorageState(url, scenario.panels),
  });
  page.on('pageerror', (error) => console.error(`${scenario.name}: ${error.message}`));
  await page.goto(url + scenario.path);
  await page.getByRole('heading').first().waitFor();
  await scenario.prepare?.(page);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${width}-${colorScheme}/${scenario.name}.png` });
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { filter: { type: 'string', default: '' }, widths: { type: 'string', default: '320,390,820' } },
  });
  const variants = values.widths.split(',').flatMap((width): Variant[] => [
    { width: Number(width), colorScheme: 'light' },
    { width: Number(width), colorScheme: 'dark' },
  ]);
  const scenarios = SCENARIOS.filter(({ name }) => new RegExp(values.filter).test(name));
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  for (const scenario of scenarios) {
    await Promise.all(variants.map((variant) => captureScenario(browser, server.url, scenario, variant)));
  }
  await browser.close();
  server.close();
  console.log(`Wrote ${scenarios.length * variants.length} images to screenshots/`);
}

void captureScreenshots();
