import { defaultCurrency } from '@capazo/core/accounts';
import type { User } from '@capazo/core/entities';

import type { RootState } from '../reducer';

export const selectUser = ({ session, status, users }: RootState): User | null =>
  session.account && !status.storingSession ? (users[session.account.userId] ?? null) : null;

/** Null until a language has been chosen, in which case the system's applies. */
export const selectLocale = (state: RootState) => (selectUser(state) ?? state.device).locale;

export const selectTheme = (state: RootState) => (selectUser(state) ?? state.device).theme;

export const selectCurrency = (state: RootState) =>
  selectUser(state)?.currency ?? defaultCurrency(selectLocale(state) ?? 'en');

export const selectServerAddress = ({ session, device, status }: RootState) =>
  session.account?.server ?? device.server ?? status.defaultServer;

export const selectSessionEnd = (state: RootState) => state.session.end;
