export { MomentumBreakdown } from './MomentumBreakdown';
export { MomentumCard } from './MomentumCard';
export { useMomentumDay } from './useMomentumDay';
