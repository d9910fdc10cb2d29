export { AdventureScreen } from './AdventureScreen';
export { MilestoneCelebration } from './MilestoneCelebration';
