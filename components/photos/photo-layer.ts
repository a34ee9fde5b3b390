import styled from 'styled-components/native';

/** Fills its parent, and centres a status icon. */
export const PhotoLayer = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  align-items: center;
  justify-content: center;
`;
