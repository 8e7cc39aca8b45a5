import { COLORS_BY_SCHEME } from '@/components/theme/colors';
import { GRADIENTS, HARDWARE_COLORS } from '@/components/theme/hardware';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../preview/chromium';

const IMAGE_SIZE = 1024;
const { green, yellow, red } = COLORS_BY_SCHEME.dark;
const TILE_COLORS = [green, green, green, yellow, red, green, green, HARDWARE_COLORS.emptySlot];

function drawGradient(id: string, colors: readonly string[], endY: number): string {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  return `<linearGradient id="${id}" x2="1" y2="${endY}">${stops.join('')}</linearGradient>`;
}

/** Draws the panel motif around the origin. `solidColor` replaces every color, for the monochrome icon. */
function drawMotif(scale: number, solidColor?: string): string {
  const tiles = TILE_COLORS.map((color, index) => {
    const x = index % 2 === 0 ? -310 : 50;
    const y = -150 + Math.floor(index / 2) * 128;
    return `<rect x="${x}" y="${y}" width="260" height="96" rx="26" fill="${solidColor ?? color}"/>`;
  });
  return `<g transform="scale(${scale})">
    <rect x="-18" y="-220" width="36" height="550" rx="12" fill="${solidColor ?? 'url(#copper)'}"/>
    <rect x="-150" y="-330" width="300" height="132" rx="30" fill="${solidColor ?? HARDWARE_COLORS.recess}"/>
    <rect x="-96" y="-298" width="192" height="46" rx="14" fill="${solidColor ?? HARDWARE_COLORS.testButton}"/>
    ${tiles.join('')}
  </g>`;
}

const STEEL_BACKGROUND = '<rect x="-512" y="-512" width="1024" height="1024" fill="url(#steel)"/>';

// Android masks adaptive icons and splash images to a circle, so their motifs stay inside the central two thirds.
const SHAPES_BY_IMAGE_NAME = {
  icon: STEEL_BACKGROUND + drawMotif(1.05),
  'adaptive-background': STEEL_BACKGROUND,
  'adaptive-foreground': drawMotif(0.66),
  'adaptive-monochrome': drawMotif(0.66, '#FFFFFF'),
  splash: `<rect x="-250" y="-265" width="500" height="530" rx="100" fill="url(#steel)"/>${drawMotif(0.6)}`,
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  const gradients =
    drawGradient('steel', GRADIENTS.thumbnail.colors, 1) + drawGradient('copper', GRADIENTS.busBar.colors, 0);
  for (const [imageName, shapes] of Object.entries(SHAPES_BY_IMAGE_NAME)) {
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="-512 -512 1024 1024">${gradients}${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${imageName}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
