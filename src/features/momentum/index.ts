export { MomentumBreakdown } from './MomentumBreakdown';
export { MomentumCard } from './MomentumCard';
