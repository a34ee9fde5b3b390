import styled from 'styled-components/native';

/** The base of every control: it has a role and shows that it is pressed or disabled. */
export const Touchable = styled.Pressable.attrs(({ role }) => ({ role: role ?? 'button' }))`
  opacity: ${({ disabled }) => (disabled ? 0.6 : 1)};

  &:active {
    opacity: 0.6;
  }
`;
