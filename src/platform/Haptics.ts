export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  /** Never throws. */
  playEffect(effect: HapticEffect): void;
}
