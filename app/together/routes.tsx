import { Stack } from '@/app/navigation/stack';

import { GratitudeScreen } from './gratitude/gratitude-screen';
import { AskScreen } from './questions/asking/ask-screen';
import { PackScreen } from './questions/asking/pack-screen';
import { HistoryScreen } from './questions/history/history-screen';
import { QuestionScreen } from './questions/question-screen';
import { ReflectionScreen } from './reflections/reflection-screen';

export const togetherRoutes = (
  <>
    <Stack.Screen name="AskQuestion" component={AskScreen} />
    <Stack.Screen name="Question" component={QuestionScreen} />
    <Stack.Screen name="QuestionHistory" component={HistoryScreen} />
    <Stack.Screen name="QuestionPack" component={PackScreen} />
    <Stack.Screen name="Gratitude" component={GratitudeScreen} />
    <Stack.Screen name="Reflection" component={ReflectionScreen} />
  </>
);
