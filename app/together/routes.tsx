import { Stack } from '@/app/navigation/stack';

import { QuestionScreen } from './questions/question-screen';

export type TogetherParamList = {
  Question: { questionId: string; questionDate: string };
};

export const togetherRoutes = <Stack.Screen name="Question" component={QuestionScreen} />;
