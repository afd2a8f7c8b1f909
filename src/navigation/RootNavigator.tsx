import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useConnectionToast } from '@/hooks/sync/use-connection-toast';
import { useSession } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { CategoriesScreen } from '@/screens/CategoriesScreen';
import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { MeetingFormScreen } from '@/screens/MeetingFormScreen';
import { MeetingScreen } from '@/screens/MeetingScreen';
import { MinutesScreen } from '@/screens/MinutesScreen';
import { NewTaskScreen } from '@/screens/NewTaskScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { ResetPasswordScreen } from '@/screens/ResetPasswordScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { SignUpScreen } from '@/screens/SignUpScreen';
import { TaskScreen } from '@/screens/TaskScreen';
import { TeamScreen } from '@/screens/TeamScreen';
import { TemplateFormScreen } from '@/screens/TemplateFormScreen';
import { TimeZoneScreen } from '@/screens/TimeZoneScreen';
import { UnsavedWritesScreen } from '@/screens/UnsavedWritesScreen';
import { UpgradeScreen } from '@/screens/UpgradeScreen';

import { createNavigationTheme } from './navigation-theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ initialState }: { readonly initialState?: InitialState }) {
  const status = useSession((session) => session.status);
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  useConnectionToast();

  if (status === 'restoring') return null;
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {status === 'signedOut' ? (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Meeting" component={MeetingScreen} />
            <Stack.Screen name="Minutes" component={MinutesScreen} />
            <Stack.Screen name="Task" component={TaskScreen} />
            <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="UnsavedWrites" component={UnsavedWritesScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="Team" component={TeamScreen} />
            <Stack.Screen name="Categories" component={CategoriesScreen} />
            <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
            {/* Not presentation: 'modal', which on iOS covers the root's toasts and dialogs. */}
            <Stack.Group
              screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
            >
              <Stack.Screen name="Upgrade" component={UpgradeScreen} />
              <Stack.Screen name="MeetingForm" component={MeetingFormScreen} />
              <Stack.Screen name="NewTask" component={NewTaskScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
