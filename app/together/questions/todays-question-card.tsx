import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, SectionLabel } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useTodaysQuestion } from '@/hooks/use-daily-questions';

/** Today's question as Home shows it. */
export function TodaysQuestionCard(): ReactElement | null {
  const navigation = useNavigation();
  const { question } = useTodaysQuestion();
  if (!question) return null;
  return (
    <Card>
      <SectionLabel>Today's question</SectionLabel>
      <AppText variant="serif">{question.text}</AppText>
      <Button label="Answer" onPress={() => navigation.navigate('Tabs', { screen: 'Together' })} />
    </Card>
  );
}
