import type { ColourName } from '../palettes/basePalette';
import type { Shape, Sprite } from './Sprite';

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function drawCircle(x: number, y: number, radius: number): string {
  return drawEllipse(x, y, radius, radius);
}

export function drawDots(radius: number, ...centres: [x: number, y: number][]): string {
  return centres.map(([x, y]) => drawCircle(x, y, radius)).join('');
}

export function drawSparkle(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y} `;
  const top = `${x} ${y - radius}`;
  return `M${top}${curve}${x + radius} ${y}${curve}${x} ${y + radius}${curve}${x - radius} ${y}${curve}${top}z`;
}

export function createShadow(radius: number): Shape {
  return { fill: 'shadow', opacity: 0.15, d: drawEllipse(0, 0, radius, 2 + radius / 10) };
}

export function createGlow(x: number, y: number, radius: number, fill: ColourName = 'lamp'): Shape[] {
  return [1, 0.62].map((ratio) => ({ fill, opacity: 0.12, d: drawCircle(x, y, radius * ratio) }));
}

/** Returns the shapes of `sprite` with its origin at (`x`, `y`), for use inside another drawing. */
export function embedSprite(sprite: Sprite, x: number, y: number, scale = 1): Shape[] {
  return sprite.shapes.map((shape) => ({
    ...shape,
    transform: `translate(${x} ${y}) scale(${scale}) ${shape.transform ?? ''}`.trim(),
  }));
}
