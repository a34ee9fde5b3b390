import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { useConfirm } from '@/components/dialog';
import { LoadingState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useQuestionPacks } from '@/hooks/use-question-packs';
import { useAdapters } from '@/hooks/use-services';

import { MissingPacks } from './missing-packs';
import { getPackAppearance } from './pack-appearance';
import { type PackQuestion, PackQuestionCard } from './pack-question-card';
import { useAskQuestion } from './use-ask-question';
import { useQuestionRounds } from '../use-question-rounds';

export function PackScreen({ route, navigation }: ScreenProps<'QuestionPack'>): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { haptics } = useAdapters();
  const confirmAction = useConfirm();
  const askQuestion = useAskQuestion();
  const pack = useQuestionPacks().packs?.find(({ id }) => id === route.params.packId);
  const { rounds, isLoading } = useQuestionRounds();
  const askedRounds = rounds.filter(({ customQuestion }) => customQuestion?.packQuestionId);

  const askAction = useAsyncAction(async ({ id, text, choices }: PackQuestion) => {
    const isConfirmed = await confirmAction({
      icon: 'chatbubbles-outline',
      title: t`Ask ${partnerName} this?`,
      message: text,
      confirmLabel: t({ message: 'Ask', comment: 'Button that sends a question' }),
    });
    if (!isConfirmed) return;
    const question = await askQuestion({ text, choices, packQuestionId: id });
    haptics.playHaptic('light');
    navigation.navigate('Question', question);
  }, useToast());

  return (
    <Screen
      header={
        <BackHeader
          title={pack?.title ?? t`Question pack`}
          subtitle={pack && getPackAppearance(pack).tagline}
        />
      }
    >
      <RecordList
        key={route.params.packId}
        items={pack && !isLoading ? pack.questions : []}
        renderItem={(question) => (
          <PackQuestionCard
            question={question}
            latestRound={askedRounds.find(
              ({ customQuestion }) => customQuestion?.packQuestionId === question.id,
            )}
            onAsk={() => void askAction.runAction(question)}
          />
        )}
        emptyState={isLoading ? <LoadingState /> : <MissingPacks />}
      />
    </Screen>
  );
}
