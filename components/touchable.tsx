import type { ComponentProps, ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTapBlocker } from './tap-blocker';

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });

interface TouchableProps extends ComponentProps<typeof Pressable> {
  style?: StyleProp<ViewStyle>;
  /** Accepts quick repeated taps, as a pager's button must. */
  isRepeatable?: boolean;
}

/**
 * The base of every control: it has a role and shows that it is pressed or disabled. The second tap
 * of a double tap reaches neither it nor whatever takes its position.
 */
export function Touchable({
  role = 'button',
  style,
  isRepeatable,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const blockTaps = useTapBlocker();
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
      onPress={(event) => {
        if (!isRepeatable) blockTaps(event);
        onPress?.(event);
      }}
    />
  );
}
