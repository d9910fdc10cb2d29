export const CHARACTER_PALETTE = {
  fox: { base: '#EE8446', shade: '#D96B30', paw: '#4A3236' },
  rabbit: { base: '#E3D0C0', shade: '#C8AE9A', innerEar: '#FBCBC6', muzzle: '#FFF9F1', nose: '#DE7482' },
  bear: { base: '#B57C4E', shade: '#93603A', muzzle: '#F3D9B4' },
  raccoon: { base: '#A9AFBD', shade: '#969DAD', stripe: '#5C5F75', muzzle: '#F7F4F0' },
  owl: { base: '#9482C4', shade: '#7362A6', chest: '#E9E0F5', beak: '#F2A232' },
} as const;
