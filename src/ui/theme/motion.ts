export const motion = {
  pressedScale: 0.97,
  fadeDurationMs: 160,
  controlDurationMs: 200,
  progressDurationMs: 450,
  /** For `withSpring`: settles in about 300 ms with no visible overshoot. */
  spring: { mass: 1, stiffness: 420, damping: 38 },
  /** Ends as soon as it reaches its target, because a closing sheet blocks the screen until then. */
  sheetSpring: { mass: 1, stiffness: 420, damping: 36, overshootClamping: true, energyThreshold: 1e-5 },
  /** For `withSpring` in celebrations: overshoots once. */
  bouncySpring: { mass: 1, stiffness: 260, damping: 16 },
} as const;
