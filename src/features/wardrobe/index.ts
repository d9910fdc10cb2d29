export { CoinBalance } from './CoinBalance';
export { NegativeBalanceBanner } from './NegativeBalanceBanner';
export { WardrobeScreen } from './WardrobeScreen';
