// Renders the app icon, the splash image and the favicon into assets/.
import { chromium } from '@playwright/test';

import { getHexCenter } from '@/src/grid/hexGeometry';
import { HEX_FACE_OUTLINE, HEX_UNITS } from '@/src/grid/hexPath';
import { DARK_COLORS } from '@/src/theme/colors';
import { chromiumLaunchOptions } from '@/test/chromium';

const { inScale, outOfScale, pressedLabel } = DARK_COLORS.grid;

function drawHex(
  q: number,
  r: number,
  attributes: string,
  wavePath = '',
  waveColor = 'none',
): string {
  const { x, y } = getHexCenter({ q, r }, HEX_UNITS);
  return `<g transform="translate(${x} ${y})"><path d="M0 0${HEX_FACE_OUTLINE}" ${attributes}/>
    <path d="${wavePath}" fill="none" stroke="${waveColor}" stroke-width="76"
      stroke-linecap="round" stroke-linejoin="round"/></g>`;
}

// A major triad in the Tonnetz layout, with one waveform on each hex.
const LOGO = [
  drawHex(0, 0, `fill="${inScale.fills[0]}"`, 'M-270 140L0-140V140L270-140V140', inScale.label),
  drawHex(1, 0, `fill="${outOfScale.label}"`, 'M-260 140V-140H0V140H260V-140', pressedLabel),
  drawHex(
    0,
    1,
    `fill="${inScale.pressedFill}"`,
    'M-280 0C-190-230-90-230 0 0S190 230 280 0',
    pressedLabel,
  ),
].join('');

const BACKGROUND_HEXES = Array.from({ length: 36 }, (_, index) =>
  drawHex((index % 6) - 2, Math.floor(index / 6) - 2, 'fill="#0B1E36"'),
).join('');

const IMAGES = [
  { name: 'icon', sizePx: 1024, viewSize: 2800, hasBackground: true },
  { name: 'splash-icon', sizePx: 720, viewSize: 2100, hasBackground: false },
  { name: 'favicon', sizePx: 96, viewSize: 2000, hasBackground: false },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  for (const { name, sizePx, viewSize, hasBackground } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    const viewBox = `${500 - viewSize / 2} ${-420 - viewSize / 2} ${viewSize} ${viewSize}`;
    await page.setContent(`<body style="margin: 0; background: ${hasBackground ? pressedLabel : 'none'}">
      <svg viewBox="${viewBox}" style="display: block">${hasBackground ? BACKGROUND_HEXES : ''}${LOGO}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !hasBackground });
  }
  await browser.close();
}

void renderIcons();
