import { Stack } from '@/app/navigation/stack';

import { AskScreen } from './questions/asking/ask-screen';
import { PackScreen } from './questions/asking/pack-screen';
import { HistoryScreen } from './questions/history/history-screen';
import { QuestionScreen } from './questions/question-screen';

export const togetherRoutes = (
  <>
    <Stack.Screen name="AskQuestion" component={AskScreen} />
    <Stack.Screen name="Question" component={QuestionScreen} />
    <Stack.Screen name="QuestionHistory" component={HistoryScreen} />
    <Stack.Screen name="QuestionPack" component={PackScreen} />
  </>
);
