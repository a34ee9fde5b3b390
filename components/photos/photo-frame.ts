import styled from 'styled-components/native';

import { getColor, getRadius } from '@/constants/theme';

/** A rounded square for a thumbnail, or for an icon in its place. */
export const PhotoFrame = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${getRadius('control')};
  background-color: ${getColor('primaryTint')};
`;
