import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Anniversary } from '@/app/home/dates/anniversary-card';
import { AnniversarySheet } from '@/app/home/dates/anniversary-sheet';
import { DailyReminderSwitch } from '@/app/notifications/reminder-switches';
import { useHasDraft } from '@/app/together/questions/question-drafts';
import { ListRow, RowGroup } from '@/components/list-row';
import { PillButton } from '@/components/pill-button';
import { type Person, useCouple, usePeople } from '@/hooks/use-couple';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';
import { useNewestItems } from '@/hooks/use-selections';

import { buildBirthdayTitles } from './birthday-titles';
import { useWelcome } from './use-welcome';

function formatBirthdayTitle({ displayName: partnerName }: Person): string {
  return t`${partnerName}'s birthday`;
}

function WelcomeRows({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const navigation = useNavigation();
  const { viewer, partner } = usePeople();
  const { createdOn } = useCouple();
  // On the first day, the card of today's question leads to the draft.
  const isFirstDay = useCurrentQuestionDate() === createdOn;
  const firstQuestion = useNewestItems('schedule')?.find(
    ({ questionDate }) => questionDate === createdOn,
  );
  const hasFirstDraft = useHasDraft(firstQuestion);
  const anniversaryTitles = useRecords('anniversaries').records.map(({ title }) => title);
  const { editorProps, prefillRecord } = useEditor<Anniversary>();
  const peopleWithoutBirthday = [partner, viewer].filter(({ displayName }) =>
    Object.values(buildBirthdayTitles(displayName)).every(
      (title) => !anniversaryTitles.includes(title),
    ),
  );

  return (
    <>
      <RowGroup>
        <ListRow
          title={t`Make yourselves at home`}
          trailing={<PillButton aria-label={t`Dismiss welcome`} icon="close" onPress={onDismiss} />}
        />
        {firstQuestion && hasFirstDraft && !isFirstDay && (
          <ListRow
            icon="create-outline"
            title={t`Your first answer`}
            subtitle={t`Still a draft, ready when you are`}
            onPress={() =>
              navigation.navigate('Question', {
                questionId: firstQuestion.questionId,
                questionDate: createdOn,
              })
            }
          />
        )}
        {peopleWithoutBirthday.map((person) => (
          <ListRow
            key={person.id}
            icon="gift-outline"
            tone={person.tone}
            title={person.isViewer ? t`Your birthday` : formatBirthdayTitle(person)}
            subtitle={t`Add it to your countdowns`}
            onPress={() => prefillRecord({ title: formatBirthdayTitle(person) })}
          />
        ))}
        <DailyReminderSwitch />
      </RowGroup>
      {editorProps && <AnniversarySheet {...editorProps} />}
    </>
  );
}

/** Offers a new couple their birthdays and the daily reminder, until it is dismissed. */
export function WelcomeCard(): ReactElement | null {
  const { isWelcomeDue, dismissWelcome } = useWelcome();
  return isWelcomeDue ? <WelcomeRows onDismiss={dismissWelcome} /> : null;
}
