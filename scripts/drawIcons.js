// Redraws the icons with `node scripts/drawIcons.js`. Needs Chromium on PATH or in CHROMIUM_PATH.
const { execSync } = require('node:child_process');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { ROOT, exitOnFailure } = require('./project');

const ACCENT = '#1F7560';
const ON_ACCENT = { back: '#8FD3BD', front: '#FFFFFF', tick: ACCENT };

/** Two tilted cards, the front one on its way to "worth it", around the origin. */
function cards({ back, front, tick }, scale) {
  const card = 'x="-19" y="-26" width="38" height="52" rx="7"';
  return `<g transform="scale(${scale})">
    <rect ${card} fill="${back}" transform="translate(-8 0) rotate(-13)"/>
    <g transform="translate(8 0) rotate(11)">
      <rect ${card} fill="${front}"/>
      <path d="M-9 1l6 6.5L9.5-7" fill="none" stroke="${tick}" stroke-width="4.5"
        stroke-linecap="round" stroke-linejoin="round"/>
    </g></g>`;
}

const ground = (corner) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ACCENT}"/>`;

const PICTURES = [
  ['assets/icon', 1024, ground(0) + cards(ON_ACCENT, 1.05)],
  // Android may crop an adaptive icon to the middle two thirds.
  ['assets/adaptive-icon', 1024, cards(ON_ACCENT, 0.7)],
  ['assets/favicon', 96, ground(22) + cards(ON_ACCENT, 1.2)],
  ['assets/splash', 512, cards({ back: '#8FD3BD', front: ACCENT, tick: '#FFFFFF' }, 1)],
  ['assets/splash-dark', 512, cards({ back: ACCENT, front: '#5CC9A7', tick: '#0B1F19' }, 1)],
  ['public/icons/192', 192, ground(22) + cards(ON_ACCENT, 1.05)],
  ['public/icons/512', 512, ground(22) + cards(ON_ACCENT, 1.05)],
  // A launcher may crop this one to a circle four fifths as wide.
  ['public/icons/maskable', 512, ground(0) + cards(ON_ACCENT, 0.85)],
  ['public/icons/apple', 180, ground(0) + cards(ON_ACCENT, 1.05)],
];

async function draw() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const [name, size, shapes] of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${shapes}</svg>`,
    );
    await page.screenshot({ path: path.join(ROOT, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

exitOnFailure(draw());
