export type HomeParamList = {
  Dates: undefined;
  WidgetHelp: undefined;
  Signal: { signalId: string };
  CheckIns: undefined;
};

export const homeRoutes = <></>;
