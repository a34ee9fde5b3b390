import { Stack } from '@/app/navigation/stack';
import { UnsentChangesScreen } from '@/app/sync/unsent-changes-screen';

import { AboutScreen } from './about-screen';
import { AccountScreen } from './account/account-screen';
import { DeleteAccountScreen } from './account/delete-account-screen';
import { DevicesScreen } from './account/devices-screen';
import { PasswordScreen } from './account/password-screen';
import { PrivacyScreen } from './account/privacy-screen';
import { AppearanceScreen } from './appearance-screen';
import { EditProfileScreen } from './edit-profile-screen';
import { ExportScreen } from './export-screen';
import { LanguageScreen } from './language-screen';
import { UnpairScreen } from './unpairing/unpair-screen';

export const publicRoutes = (
  <>
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Language" component={LanguageScreen} />
  </>
);

/** For a signed-in user, paired or not. */
export const accountRoutes = (
  <>
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
  </>
);

export const unpairedRoutes = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export const coupleSettingsRoutes = (
  <>
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Unpair" component={UnpairScreen} />
  </>
);
