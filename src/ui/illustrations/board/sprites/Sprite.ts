import type { ColourName } from '../palettes/basePalette';

/** One SVG path. Colours are palette keys, so every theme and scheme can restyle it. */
export interface Shape {
  d: string;
  fill?: ColourName;
  stroke?: ColourName;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

/** A drawing whose origin is the centre of its bottom edge. `width` and `height` are its collision box. */
export interface Sprite {
  width: number;
  height: number;
  shapes: Shape[];
}

/** Sprites are used in list order, so repeating one makes it more frequent. */
export interface SpriteSet {
  largeObjects: Sprite[];
  trees: Sprite[];
  smallObjects: Sprite[];
  details: Sprite[];
}

export interface LandscapeArtwork {
  /** Spans x from −200 to 200, with the ground line at y = 0. Wider maps add mirrored copies. */
  horizon: Shape[];
  landmark: Sprite;
  pathSurface: 'gravel' | 'planks' | 'dashes' | 'lights';
  /** Indexes of the path bends at which a river passes under the path. */
  riverBendIndexes: number[];
  landSprites: SpriteSet;
  /** When present, a sea runs along the right edge of the map. */
  seaSprites?: SpriteSet;
}
