import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RewardsHost } from '@/components/achievements/RewardsHost';
import { ScanWatcher } from '@/components/scan/ScanWatcher';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useTheme } from '@/hooks/useTheme';
import { identifyUser } from '@/services/crashReports';
import { selectUser, useAppSelector } from '@/store';

import { CreateAccountScreen } from '../account/CreateAccountScreen';
import { ForgotPasswordScreen } from '../account/ForgotPasswordScreen';
import { NewPasswordScreen } from '../account/NewPasswordScreen';
import { PrivacyScreen } from '../account/PrivacyScreen';
import { WelcomeScreen } from '../account/WelcomeScreen';
import { AchievementsScreen } from '../achievements/AchievementsScreen';
import { ProductScreen } from '../compare/ProductScreen';
import { NotificationsScreen } from '../notifications/NotificationsScreen';
import { PhotoScreen } from '../receipt/PhotoScreen';
import { ReceiptScreen } from '../receipt/ReceiptScreen';
import { ReviewScreen } from '../review/ReviewScreen';
import { ScanScreen } from '../scan/ScanScreen';
import { ChangePasswordScreen } from '../settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { covering } from './covering';
import { guardScreen } from './guardScreen';
import { linking, type StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();
type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

const documentTitle = { formatter: () => 'Capazo' };

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const userId = useAppSelector((state) => selectUser(state)?.id);
  useEffect(() => identifyUser(userId), [userId]);

  const { colors, scheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={onReady}
    >
      {userId && <SyncBanner />}
      {/* Measures the insets anew, since a banner above takes up the status bar's. */}
      <SafeAreaProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false, presentation: covering.presentation }}
          screenLayout={guardScreen}
        >
          {userId ? (
            <Stack.Group navigationKey={userId}>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Scan" component={ScanScreen} />
              <Stack.Screen name="Review" component={ReviewScreen} />
              <Stack.Screen name="Receipt" component={ReceiptScreen} />
              <Stack.Screen name="Photo" component={PhotoScreen} />
              <Stack.Screen name="Product" component={ProductScreen} />
              <Stack.Screen name="Achievements" component={AchievementsScreen} />
              <Stack.Screen name="Notifications" component={NotificationsScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            </Stack.Group>
          ) : (
            <Stack.Group>
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
              <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
            </Stack.Group>
          )}
          <Stack.Group navigationKey={userId ?? 'visitor'}>
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </Stack.Group>
        </Stack.Navigator>
        <RewardsHost />
        {userId && <ScanWatcher />}
      </SafeAreaProvider>
    </NavigationContainer>
  );
}
