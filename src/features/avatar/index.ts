export { useEquippedCosmetics } from './useEquippedCosmetics';
export { UserAvatar } from './UserAvatar';
