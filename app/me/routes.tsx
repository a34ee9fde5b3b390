export type MeParamList = {
  About: undefined;
};

export const publicRoutes = <></>;

export const accountRoutes = <></>;

export const coupleSettingsRoutes = <></>;
