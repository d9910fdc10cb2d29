import { Platform } from 'react-native';

/** iOS has no accessibility trait for `tab`, so VoiceOver would announce no role. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
