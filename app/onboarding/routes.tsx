import { Stack } from '@/app/navigation/stack';

import { CodeEntryScreen } from './code-entry-screen';
import { PairingScreen } from './pairing-screen';
import { PasswordSignInScreen } from './password-sign-in-screen';
import { ProfileSetupScreen } from './profile-setup-screen';
import { WelcomeScreen } from './welcome-screen';

export const signInRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    <Stack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
  </>
);

export const profileSetupRoutes = (
  <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);

export const pairingRoutes = <Stack.Screen name="Pairing" component={PairingScreen} />;
