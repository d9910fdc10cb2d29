/** Renders the PNG files in assets/ from the SVG files in assets/source/. Run with `npm run icons`. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';

interface IconSpecification {
  fileName: string;
  sourceName: string;
  size: number;
  /** The width of the centred artwork as a fraction of `size`. */
  artworkScale: number;
  /** The corner radius of the background as a fraction of `size`. Omit it for a transparent background. */
  backgroundRadius?: number;
}

const ASSETS_DIRECTORY = join(__dirname, '..', 'assets');
const BACKGROUND_COLOUR = '#2C6C54';

/** Keeps the artwork inside Android's safe zone, a centred circle 66/108 of the icon's width. */
const ADAPTIVE_ICON_SCALE = 0.54;

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sourceName: 'fox.svg', size: 1024, artworkScale: 0.86, backgroundRadius: 0 },
  { fileName: 'adaptive-icon.png', sourceName: 'fox.svg', size: 1024, artworkScale: ADAPTIVE_ICON_SCALE },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sourceName: 'fox-silhouette.svg',
    size: 1024,
    artworkScale: ADAPTIVE_ICON_SCALE,
  },
  {
    fileName: 'splash-icon.png',
    sourceName: 'fox.svg',
    size: 1024,
    artworkScale: 0.76,
    backgroundRadius: 0.5,
  },
  { fileName: 'notification-icon.png', sourceName: 'fox-silhouette.svg', size: 96, artworkScale: 1 },
  { fileName: 'favicon.png', sourceName: 'fox.svg', size: 48, artworkScale: 0.92, backgroundRadius: 0.22 },
];

async function renderIcon({
  sourceName,
  size,
  artworkScale,
  backgroundRadius,
}: IconSpecification): Promise<Buffer> {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  if (backgroundRadius !== undefined) {
    context.fillStyle = BACKGROUND_COLOUR;
    context.roundRect(0, 0, size, size, backgroundRadius * size);
    context.fill();
  }

  const artwork = await loadImage(join(ASSETS_DIRECTORY, 'source', sourceName));
  const artworkSize = size * artworkScale;
  const margin = (size - artworkSize) / 2;
  context.imageSmoothingQuality = 'high';
  context.drawImage(artwork, margin, margin, artworkSize, artworkSize);
  return canvas.encode('png');
}

async function writeIcons(): Promise<void> {
  for (const icon of ICONS) {
    await writeFile(join(ASSETS_DIRECTORY, icon.fileName), await renderIcon(icon));
  }
}

void writeIcons();
