export const layout = {
  borderWidth: 1,
  minTouchTarget: 44,
  minRowHeight: 56,
  dividerInset: 52,
  tabBarHeight: 60,
  /** The distance between the tab bar and the bottom safe-area inset. */
  tabBarOffset: 12,
} as const;
