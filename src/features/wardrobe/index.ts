export { CoinBalance } from './CoinBalance';
export { NegativeBalanceBanner } from './NegativeBalanceBanner';
export { WardrobeButton } from './WardrobeButton';
export { WardrobeScreen } from './WardrobeScreen';
