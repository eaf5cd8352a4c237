/** Rasterises the SVG artwork in assets/ to the PNG files that the app bundles. */
import { readdirSync, readFileSync } from 'node:fs';

import sharp, { type Sharp } from 'sharp';

const ICON_SIZE = 1024;
// Android masks an adaptive icon to its central 61%, so the artwork is inset.
const ADAPTIVE_ICON_INSET = 200;
const COVER_WIDTH = 1200;

function rasterizeSvg(svg: string, width: number): Sharp {
  return sharp(Buffer.from(svg), { density: 600 }).resize({ width });
}

async function generateIcons(): Promise<void> {
  const icon = readFileSync('assets/icon.svg', 'utf8');
  // The first <rect> is the background.
  const foreground = icon.replace(/<rect[^>]*>/, '');

  await rasterizeSvg(icon, ICON_SIZE).removeAlpha().toFile('assets/icon.png');
  await rasterizeSvg(foreground, ICON_SIZE - 2 * ADAPTIVE_ICON_INSET)
    .extend({
      top: ADAPTIVE_ICON_INSET,
      bottom: ADAPTIVE_ICON_INSET,
      left: ADAPTIVE_ICON_INSET,
      right: ADAPTIVE_ICON_INSET,
      background: 'transparent',
    })
    .toFile('assets/icon-foreground.png');
  await rasterizeSvg(readFileSync('assets/notification-icon.svg', 'utf8'), 96).toFile(
    'assets/notification-icon.png',
  );
}

async function generateCovers(): Promise<void> {
  const fileNames = readdirSync('assets/covers').filter((name) => name.endsWith('.svg'));
  for (const fileName of fileNames) {
    await rasterizeSvg(readFileSync(`assets/covers/${fileName}`, 'utf8'), COVER_WIDTH)
      .png({ palette: true, dither: 0 })
      .toFile(`assets/covers/${fileName.replace('.svg', '.png')}`);
  }
}

void Promise.all([generateIcons(), generateCovers()]);
