// The root stack: sign-in for a stranger, everything else for a teacher.
import { Stack } from 'expo-router';
import { useSession } from '../src/auth.jsx';
import { ScreenFailure } from '../src/ui/ScreenFailure.jsx';

export const unstable_settings = { screenErrorBoundary: ScreenFailure };

export default function RootLayout() {
  const signedIn = useSession().status === 'signedIn';
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(teacher)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
