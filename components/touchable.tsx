import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and shows that it is pressed or disabled. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress?.()}
      style={({ pressed }) => [style, (pressed || pressableProps.disabled) && { opacity: 0.6 }]}
      {...pressableProps}
    />
  );
}
