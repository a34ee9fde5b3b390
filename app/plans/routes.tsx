export type PlansParamList = {
  Playlist: undefined;
};

export const plansRoutes = <></>;
