export { AreaOutlineScreen } from './AreaOutlineScreen';
