import { Platform, type Role } from 'react-native';

/** React Native maps the role `tab` to no iOS trait, so VoiceOver would not announce a control. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
