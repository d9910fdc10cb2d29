export { AreaMenu } from './AreaMenu';
export { AreasScreen } from './AreasScreen';
export { isLongAreaName } from './isLongAreaName';
