export type TogetherParamList = {
  Question: { questionId: string; questionDate: string };
};

export const togetherRoutes = <></>;
