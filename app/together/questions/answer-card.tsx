import type { ReactElement, ReactNode } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { FlexColumn, Row } from '@/components/layout';
import type { Person } from '@/hooks/use-couple';

interface AnswerCardProps {
  author: Person;
  /** Defaults to the author's label. */
  title?: string;
  caption?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function AnswerCard({
  author,
  title = author.label,
  caption,
  trailing,
  children,
}: AnswerCardProps): ReactElement {
  return (
    <Card $tone={author.tone}>
      <Row>
        <Avatar person={author} />
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">{title}</AppText>
          {caption ? <Caption>{caption}</Caption> : null}
        </FlexColumn>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
