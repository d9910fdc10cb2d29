export const motion = {
  pressedScale: 0.97,
  fadeDurationMs: 160,
  controlDurationMs: 200,
  progressDurationMs: 450,
  /** For `withSpring`: settles in about 300 ms with no visible overshoot. */
  spring: { mass: 1, stiffness: 420, damping: 38 },
  /** For `withSpring` in celebrations: overshoots once. */
  bouncySpring: { mass: 1, stiffness: 260, damping: 16 },
} as const;
