import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { memo, type ReactElement, useDeferredValue, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import type { JournalCriteria } from '@/app/navigation/stack';
import { EmptyState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { useResponseIndex } from '@/hooks/use-responses';

import { JournalEntry } from './journal-entry';
import { prepareSearch } from './search-rounds';
import { useJournalRounds } from './use-journal-rounds';
import type { QuestionRound } from '../question-rounds';

const INITIAL_ROW_COUNT = 4;
/** Matches usually have both answers, so fewer of them fill the screen. */
const INITIAL_MATCH_COUNT = 3;

const EMPTY_STATES = {
  all: { icon: 'book-outline', message: msg`Your answers will gather here.` },
  yourTurn: {
    icon: 'chatbubble-ellipses-outline',
    message: msg`Questions that your partner asks or answers first gather here.`,
  },
  unanswered: { icon: 'leaf-outline', message: msg`A question you skip waits for you here.` },
  loved: { icon: 'heart-outline', message: msg`Tap the heart on an answer to keep it here.` },
  search: { icon: 'search-outline', message: msg`Nothing matches. Try other words.` },
} as const;

interface HistoryListProps {
  rounds: QuestionRound[];
  isLoading: boolean;
  criteria: JournalCriteria;
}

export const HistoryList = memo(function HistoryList({
  rounds,
  isLoading,
  criteria,
}: HistoryListProps): ReactElement {
  const { filter, query } = criteria;
  const replyIndex = useResponseIndex('comments');
  useEffect(() => prepareSearch(rounds, replyIndex), [rounds, replyIndex]);
  const listRef = useRef<FlatList<QuestionRound>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);
  // New criteria render the first screen of matches at once, and the rest when there is time.
  const maxCount = useDeferredValue(criteria) === criteria ? Infinity : INITIAL_MATCH_COUNT;
  const journalRounds = useJournalRounds(rounds, criteria, maxCount);
  const { icon, message } = EMPTY_STATES[query === '' ? filter : 'search'];
  return (
    <RecordList
      ref={listRef}
      // With the index as the key, new matches update the mounted rows instead of replacing them.
      keyExtractor={(_round, index) => String(index)}
      items={journalRounds}
      isLoading={isLoading}
      initialRowCount={INITIAL_ROW_COUNT}
      renderItem={(round) => <JournalEntry round={round} criteria={criteria} />}
      emptyState={<EmptyState icon={icon} message={i18n._(message)} />}
    />
  );
});
