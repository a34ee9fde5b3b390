import { t } from '@lingui/core/macro';
import orderBy from 'lodash/orderBy';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { Row, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { Header, TabScreen } from '@/components/screen';
import { SwipeList } from '@/components/swipe-list';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useUser } from '@/hooks/use-account';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';

import { type Reflection, ReflectionCard } from './reflection-card';
import { ReflectionEditor } from './reflection-editor';
import { useReflectionPrompt } from './use-reflection-prompt';
import { REFLECTION_MESSAGES } from '../record-messages';

/** Sorts by when each became visible to the viewer, so that a newly shared old one is at the top. */
function sortReflections(reflections: Reflection[], viewerId: string): Reflection[] {
  return orderBy(
    reflections,
    ({ authorId, createdAt, sharedAt }) =>
      Date.parse(authorId === viewerId ? createdAt : (sharedAt ?? createdAt)),
    'desc',
  );
}

interface PromptCardProps {
  promptText: string;
  onWrite: () => void;
  onSkip: () => void;
}

function PromptCard({ promptText, onWrite, onSkip }: PromptCardProps): ReactElement {
  return (
    <Card $tone="primary">
      <Row $gap="xs">
        <Icon name="moon-outline" size={16} color="primary" />
        <AppText variant="label" color="primary">{t`A quiet minute, just for you`}</AppText>
      </Row>
      <AppText variant="serif" accessibilityLiveRegion="polite">
        {promptText}
      </AppText>
      <WrappingRow $gap="sm">
        <PillButton
          label={t({ message: 'Write', comment: 'Button that starts a reflection' })}
          icon="pencil"
          isFilled
          onPress={onWrite}
        />
        <PillButton
          label={t`Another prompt`}
          icon="shuffle"
          color="primary"
          isRepeatable
          onPress={onSkip}
        />
      </WrappingRow>
    </Card>
  );
}

export function ReflectionSegment({
  segmentControl,
}: {
  segmentControl: ReactElement;
}): ReactElement {
  const userId = useUser().id;
  const { records, isLoading } = useRecords('reflections');
  const reflections = useMemo(() => sortReflections(records, userId), [records, userId]);
  const { prompt, showNextPrompt } = useReflectionPrompt(reflections);
  const { editorProps, addRecord, editRecord } = useEditor<Reflection>();
  useMarkViewed('reflections', reflections);
  const promptCard = (
    <PromptCard promptText={prompt.promptText} onWrite={addRecord} onSkip={showNextPrompt} />
  );

  return (
    <TabScreen
      header={
        <>
          <Header title={t`Together`} subtitle={t`Private unless you share`} />
          {segmentControl}
        </>
      }
    >
      <SwipeList
        collection="reflections"
        messages={REFLECTION_MESSAGES}
        items={reflections}
        isLoading={isLoading}
        initialRowCount={3}
        header={isLoading ? undefined : promptCard}
        canDelete={(reflection) => reflection.authorId === userId}
        renderItem={(reflection) => <ReflectionCard reflection={reflection} onEdit={editRecord} />}
        emptyState={
          <EmptyState
            icon="book-outline"
            message={t`A page of your own, whenever you want it.`}
            action={{ label: t`Write your first reflection`, onPress: addRecord }}
          />
        }
      />
      {editorProps && <ReflectionEditor {...editorProps} suggestedPrompt={prompt} />}
    </TabScreen>
  );
}
