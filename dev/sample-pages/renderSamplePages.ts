import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createCanvas, GlobalFonts, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import {
  getSamplePagePath,
  SAMPLE_PAGE_IDS,
  SAMPLE_PAGES,
  type SampleLine,
  type SamplePage,
} from './samplePages';

const FONT_FAMILY = 'Patrick Hand';
const FONT_PATH = require.resolve('@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf');
const PUBLIC_DIRECTORY = path.join(__dirname, '..', 'public');
const JPEG_QUALITY = 80;

const PAGE_WIDTH = 900;
const PAGE_HEIGHT = 1200;
const LEFT_MARGIN = 120;
const FIRST_BASELINE = 220;
const ROW_HEIGHT = 110;
const RULE_OFFSET = 18;
const INDENT_WIDTH = 90;
const CHECKBOX_ADVANCE = 76;

const COLOURS = { paperLit: '#FCF9F0', paperShaded: '#EFE9DA', rule: '#D3DCE4', ink: '#1F2A52' };

/** SVG paths whose origin is the left end of the line's baseline. */
const CHECKBOX_PATH = 'M1 -41 Q20 -44 42 -42 Q44 -20 42 1 Q22 3 0 1 Q-1 -20 1 -41';
const TICK_PATH = 'M9 -23 L19 -8 Q30 -34 50 -52';

function drawPaper(context: SKRSContext2D): void {
  const gradient = context.createLinearGradient(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  gradient.addColorStop(0, COLOURS.paperLit);
  gradient.addColorStop(1, COLOURS.paperShaded);
  context.fillStyle = gradient;
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);

  context.fillStyle = COLOURS.rule;
  for (let y = FIRST_BASELINE + RULE_OFFSET; y < PAGE_HEIGHT; y += ROW_HEIGHT) {
    context.fillRect(0, y, PAGE_WIDTH, 2);
  }
}

function drawLine(context: SKRSContext2D, { text, checkbox, isIndented }: SampleLine): void {
  context.save();
  if (isIndented) context.translate(INDENT_WIDTH, 0);
  if (checkbox) context.stroke(new Path2D(CHECKBOX_PATH));
  if (checkbox === 'ticked') context.stroke(new Path2D(TICK_PATH));
  context.font = `62px "${FONT_FAMILY}"`;
  context.fillText(text, checkbox ? CHECKBOX_ADVANCE : 0, 0);
  context.restore();
}

function renderPage({ heading, lines }: SamplePage): Buffer {
  const canvas = createCanvas(PAGE_WIDTH, PAGE_HEIGHT);
  const context = canvas.getContext('2d');
  drawPaper(context);

  context.fillStyle = COLOURS.ink;
  context.strokeStyle = COLOURS.ink;
  context.lineWidth = 4;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.wordSpacing = '8px';
  context.translate(LEFT_MARGIN, FIRST_BASELINE);

  if (heading) {
    context.font = `92px "${FONT_FAMILY}"`;
    context.fillText(heading, 0, 0);
    context.translate(0, ROW_HEIGHT);
  }
  for (const line of lines) {
    drawLine(context, line);
    context.translate(0, ROW_HEIGHT);
  }
  return canvas.encodeSync('jpeg', JPEG_QUALITY);
}

GlobalFonts.registerFromPath(FONT_PATH, FONT_FAMILY);
for (const pageId of SAMPLE_PAGE_IDS) {
  writeFileSync(path.join(PUBLIC_DIRECTORY, getSamplePagePath(pageId)), renderPage(SAMPLE_PAGES[pageId]));
}
