import { type Corners, getCorners, getDistance, getMidpoint, toPagePoint } from '../geometry';
import type { PageTransform } from '../PageLayout';
import type { Point, RecognizedLine } from '../RecognizedLine';
import { getMedian } from '../statistics';
import { hasWord } from '../textPatterns';
import type { Fragment } from './Fragment';

const MAX_ANGLE_DEVIATION_RADIANS = (22 * Math.PI) / 180;

/** The centre line of a recognized line, in image pixels. */
interface LineAxis {
  text: string;
  lineIndex: number;
  start: Point;
  end: Point;
  width: number;
  height: number;
  angle: number;
}

interface DeskewedPage {
  transform: PageTransform;
  fragments: Fragment[];
}

/** Converts `lines` to page coordinates. A line with missing or degenerate geometry yields no fragment. */
export function deskewLines(lines: readonly RecognizedLine[]): DeskewedPage {
  const axes = lines.flatMap((line, lineIndex) => measureAxis(line, lineIndex) ?? []);
  const wordAxes = axes.filter((axis) => hasWord(axis.text));
  const referenceAxes = wordAxes.length > 0 ? wordAxes : axes;
  const transform = {
    skewAngle: getSkewAngle(referenceAxes),
    lineHeight: getMedian(referenceAxes.map((axis) => axis.height)),
  };
  return { transform, fragments: axes.map((axis) => createFragment(axis, transform)) };
}

function getLineCorners({ cornerPoints, frame }: RecognizedLine): Corners | null {
  if (cornerPoints) return cornerPoints;
  if (!frame) return null;
  return getCorners({ ...frame, right: frame.left + frame.width, bottom: frame.top + frame.height });
}

function measureAxis(line: RecognizedLine, lineIndex: number): LineAxis | null {
  const corners = getLineCorners(line);
  if (!corners) return null;
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const start = getMidpoint(topLeft, bottomLeft);
  const end = getMidpoint(topRight, bottomRight);
  const width = getDistance(start, end);
  const height = getDistance(topLeft, bottomLeft);
  if (!Number.isFinite(width + height) || width < 1 || height < 1) return null;
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return { text: line.text, lineIndex, start, end, width, height, angle };
}

/** Returns the median angle weighted by width, because the angle of a short line is imprecise. */
function getSkewAngle(axes: readonly LineAxis[]): number {
  let remainingWidth = axes.reduce((sum, axis) => sum + axis.width, 0) / 2;
  for (const axis of [...axes].sort((first, second) => first.angle - second.angle)) {
    remainingWidth -= axis.width;
    if (remainingWidth <= 0) return axis.angle;
  }
  return 0;
}

function createFragment(axis: LineAxis, transform: PageTransform): Fragment {
  const start = toPagePoint(axis.start, transform);
  const end = toPagePoint(axis.end, transform);
  const angleDeviation = Math.abs(Math.atan2(end.y - start.y, end.x - start.x));
  return {
    text: axis.text,
    lineIndex: axis.lineIndex,
    left: start.x,
    right: end.x,
    leftY: start.y,
    rightY: end.y,
    height: axis.height / transform.lineHeight,
    isOblique: hasWord(axis.text) && angleDeviation > MAX_ANGLE_DEVIATION_RADIANS,
  };
}
