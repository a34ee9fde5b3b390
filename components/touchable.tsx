import type { ComponentProps, ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });

interface TouchableProps extends ComponentProps<typeof Pressable> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and shows that it is pressed or disabled. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}
