export { AreaMenu } from './AreaMenu';
export { AreasScreen } from './AreasScreen';
