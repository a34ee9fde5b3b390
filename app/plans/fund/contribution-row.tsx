import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Divider, Row } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { usePeople } from '@/hooks/use-couple';
import type { Contribution, Fund } from '@/hooks/use-goals';
import { useToday } from '@/hooks/use-now';
import { formatRelativeDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

import { AmountRow } from '../amount-row';
import { CardSection, SectionRow } from '../card-parts';

interface ContributionRowProps {
  fund: Fund;
  contribution: Contribution;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (fund: Fund, contribution: Contribution) => void;
}

export const ContributionRow = memo(function ContributionRow({
  fund,
  contribution,
  isFirst,
  isLast,
  onEdit,
}: ContributionRowProps): ReactElement {
  const { viewer, getPerson } = usePeople();
  const today = useToday();
  const author = getPerson(contribution.userId);
  const date = getLocalDate(contribution.createdAt, viewer.timeZone);
  const content = (
    <SectionRow>
      <Avatar person={author} />
      <AmountRow amount={contribution.amount} currency={fund.currency}>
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
      </AmountRow>
    </SectionRow>
  );

  return (
    <CardSection $isFirst={isFirst} $isLast={isLast}>
      {author.isViewer ? (
        <Touchable
          accessibilityHint={t`Edits this contribution`}
          onPress={() => onEdit(fund, contribution)}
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
