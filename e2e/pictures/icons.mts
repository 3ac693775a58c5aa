import { chromium } from '@playwright/test';
import { outline } from '@abt/app/src/ui/companion/outline';
import { paintOf, PARTS } from '@abt/app/src/ui/companion/parts';
import { POSES } from '@abt/app/src/ui/companion/poses';
import { palettes } from '@abt/app/src/ui/theme/colors';
import { launchOptions } from '../support/chromium';

// Draws the app's icons from the companion's own outline.

const pose = POSES.thriving;
const paths = outline(pose, 'sprout', 0);

function draw(parts, paint = (part) => paintOf(part, pose)) {
  const path = (part, { color, opacity }) =>
    `<path d="${paths[part.name]}" opacity="${opacity}" fill="${part.fill === false ? 'none' : color}"
      stroke="${color}" stroke-width="${part.strokeWidth ?? 0}" stroke-linecap="round" stroke-linejoin="round"/>`;
  return parts.map((part) => path(part, paint(part))).join('');
}

const named = (...names) => PARTS.filter(({ name }) => names.includes(name));
const flat = (color) => () => ({ color, opacity: 1 });
const silhouette = `<mask id="face">
    ${draw(named('stalks', 'leaves', 'arms', 'body'), flat('white'))}
    ${draw(named('closedEyes', 'mouth'), flat('black'))}
  </mask><rect width="200" height="200" fill="white" mask="url(#face)"/>`;

const ICONS = [
  { name: 'icon', size: 1024, margin: 22, ground: palettes.light.tones.green.soft },
  { name: 'adaptive-icon', size: 1024, margin: 75 },
  { name: 'splash', size: 512, margin: 10 },
  { name: 'notification-icon', size: 96, margin: 4, drawing: silhouette },
];

const browser = await chromium.launch(launchOptions);
for (const { name, size, margin, ground = 'transparent', drawing = draw(PARTS) } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const viewBox = [-margin, -margin, 200 + 2 * margin, 200 + 2 * margin].join(' ');
  await page.setContent(
    `<body style="margin:0;background:${ground}"><svg viewBox="${viewBox}">${drawing}</svg>`,
  );
  await page.screenshot({ path: `app/assets/${name}.png`, omitBackground: true });
}
await browser.close();
