export type MemoriesParamList = {
  Memory: { memoryId: string };
};

export const memoriesRoutes = <></>;
