import { Stack } from '@/app/navigation/stack';

import { EditProfileScreen } from './edit-profile-screen';

export type MeParamList = {
  About: undefined;
  Appearance: undefined;
  EditProfile: undefined;
  Export: undefined;
  Privacy: undefined;
};

export const publicRoutes = <></>;

export const accountRoutes = <Stack.Screen name="EditProfile" component={EditProfileScreen} />;

export const coupleSettingsRoutes = <></>;
