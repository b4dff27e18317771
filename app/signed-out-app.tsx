import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CheckEmailScreen } from '@/app/auth/check-email-screen';
import { SignInLinkScreen } from '@/app/auth/sign-in-link-screen';
import { WelcomeScreen } from '@/app/auth/welcome-screen';
import { ThemedNavigationContainer } from '@/app/navigation/themed-navigation-container';
import { useLinkAttempt } from '@/lib/auth/email-link';
import type { SignInRoutes } from '@/lib/navigation/routes';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignedOutApp(): ReactNode {
  const attempt = useLinkAttempt((state) => state.attempt);
  if (attempt) return <SignInLinkScreen attempt={attempt} />;
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
