export const layout = {
  borderWidth: 1,
  minTouchTarget: 44,
  /** The drawn height of a chip or a small button, centred in its touch target. */
  compactControlSize: 36,
  controlHeight: 52,
  minRowHeight: 56,
  dividerInset: 52,
  /** The distance beyond each edge of its viewport within which a task list mounts rows. */
  listDrawDistance: 168,
  tabBarHeight: 60,
  /** The distance between the tab bar and the bottom safe-area inset. */
  tabBarOffset: 12,
} as const;
