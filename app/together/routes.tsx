import { Stack } from '@/app/navigation/stack';

import { HistoryScreen } from './questions/history/history-screen';
import { QuestionScreen } from './questions/question-screen';

export const togetherRoutes = (
  <>
    <Stack.Screen name="Question" component={QuestionScreen} />
    <Stack.Screen name="QuestionHistory" component={HistoryScreen} />
  </>
);
