import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';

import { getSpacing, type Tone } from '@/constants/theme';

import { AppText, Caption } from './app-text';
import { Card } from './card';
import { Icon, type IconName, IconTile } from './icon';
import { Divider, FlexColumn, Row } from './layout';
import { Touchable } from './touchable';

const PaddedRow = styled(Row)`
  min-height: 62px;
  padding: ${getSpacing('sm')} 0;
`;

const GroupCard = styled(Card)`
  padding: 0 ${getSpacing('lg')};
  gap: 0;
`;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <PaddedRow>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <FlexColumn $gap="none">
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </FlexColumn>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </PaddedRow>
  );
  if (!onPress) return content;
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => void onPress()}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <GroupCard>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </GroupCard>
  );
}
