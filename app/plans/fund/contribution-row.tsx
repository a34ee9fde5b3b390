import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Divider, FlexColumn, Row } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getColor, getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import type { LocalRecord } from '@/services/outbox/pending-records';
import { formatRelativeDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';
import { formatMoney, type MoneyFormat } from '@/utils/money';

export type Contribution = LocalRecord<'contributions'>;

/** The rows of the virtualized list join up into one card. */
const CardSection = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  padding: 0 ${getSpacing('lg')};
  background-color: ${getColor('surface')};
  border: 1px solid ${getColor('border')};
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-bottom-width: ${({ $isLast }) => ($isLast ? 1 : 0)}px;
  border-top-left-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radii.card : 0)}px;
  border-top-right-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radii.card : 0)}px;
  border-bottom-left-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
  border-bottom-right-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
`;

const PaddedRow = styled(Row)`
  padding: ${getSpacing('md')} 0;
`;

interface ContributionRowProps {
  contribution: Contribution;
  format: MoneyFormat;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (contribution: Contribution) => void;
}

export const ContributionRow = memo(function ContributionRow({
  contribution,
  format,
  isFirst,
  isLast,
  onEdit,
}: ContributionRowProps): ReactElement {
  const { viewer, getPerson } = usePeople();
  const today = useToday();
  const author = getPerson(contribution.userId);
  const date = getLocalDate(contribution.createdAt, viewer.timeZone);
  const content = (
    <PaddedRow>
      <Avatar person={author} />
      <FlexColumn $gap="none">
        <AppText variant="bodyStrong">
          {contribution.note ||
            t({ message: 'Put aside', comment: 'Title of a contribution without a note' })}
        </AppText>
        <Row $gap="xs">
          <Caption>
            {author.label} · {formatRelativeDate(date, today)}
          </Caption>
          {author.isViewer && <Icon name="pencil" size={12} color="textMuted" />}
        </Row>
        <SyncBadge status={contribution.syncStatus} />
      </FlexColumn>
      <AppText variant="bodyStrong" style={{ maxWidth: '50%' }}>
        {formatMoney(contribution.amount, format)}
      </AppText>
    </PaddedRow>
  );

  return (
    <CardSection $isFirst={isFirst} $isLast={isLast}>
      {author.isViewer ? (
        <Touchable
          accessibilityHint={t`Edits this contribution`}
          onPress={() => onEdit(contribution)}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      {!isLast && <Divider />}
    </CardSection>
  );
});
