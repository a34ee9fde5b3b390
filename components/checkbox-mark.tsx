import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';

/** Stays visible around the checkbox's fill, which has little contrast in the dark scheme. */
const Outline = styled.View<{ $isChecked: boolean }>`
  overflow: hidden;
  border: 2px solid ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'primary' : 'textMuted']};
  border-radius: 6px;
`;

/** The box of a checkbox. It is smaller than a touch target, so its parent takes the role and taps. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors, colorScheme } = useTheme();
  // The tick is always white, so it needs a dark fill in both colour schemes.
  const fillColor = colorScheme === 'dark' ? colors.primaryTint : colors.primary;
  return (
    <Outline $isChecked={isChecked} aria-hidden pointerEvents="none">
      <Checkbox
        value={isChecked}
        focusable={false}
        color={fillColor}
        style={{ width: 19, height: 19, borderRadius: 0, opacity: isChecked ? 1 : 0 }}
      />
    </Outline>
  );
}
