import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { LOGO_SVG } from '@/constants/logo';

export function Logo({ size }: { size: number }): ReactElement {
  return <SvgXml xml={LOGO_SVG} width={size} height={size} aria-hidden />;
}
