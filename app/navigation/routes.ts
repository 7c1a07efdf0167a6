import type { CategoryKey } from '@capazo/core/categories';
import type { ReceiptKind, ReceiptState } from '@capazo/core/entities';
import type { Day } from '@capazo/core/time';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  LinkingOptions,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** These can come from a typed URL, so History checks them before use. */
export interface HistoryParams {
  storeId?: string;
  categoryId?: CategoryKey;
  kind?: ReceiptKind;
  state?: ReceiptState;
  from?: Day;
  to?: Day;
}

export type TabParams = {
  Home: undefined;
  History: HistoryParams | undefined;
  Analytics: undefined;
  Compare: undefined;
};

export type StackParams = {
  Welcome: undefined;
  CreateAccount: undefined;
  ForgotPassword: undefined;
  NewPassword: { token?: string } | undefined;
  Privacy: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `tray` holds the photos from before the app was closed. A typed URL can name it too. */
  Scan: { tray?: unknown } | undefined;
  /** `batch` lists the receipts that were chosen together, with commas between their ids. */
  Review: { id: string; batch?: string };
  Receipt: { id: string };
  Photo: { id: string };
  Product: { id: string };
  Achievements: undefined;
  Notifications: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type StackScreen<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreen<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** The web app shares its origin with the API, so no path here may be one of the API's. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['capazo://'],
  config: {
    screens: {
      Welcome: 'welcome',
      CreateAccount: 'create-account',
      ForgotPassword: 'forgot-password',
      NewPassword: 'new-password',
      Privacy: 'privacy',
      Tabs: {
        screens: { Home: '', History: 'history', Analytics: 'analytics', Compare: 'compare' },
      },
      Scan: 'scan',
      Review: 'review/:id',
      Receipt: 'receipt/:id',
      Photo: 'receipt/:id/photo',
      Product: 'product/:id',
      Achievements: 'achievements',
      Notifications: 'notifications',
      Settings: 'settings',
      ChangePassword: 'settings/password',
      DeleteAccount: 'settings/delete-account',
    },
  },
};
