import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from './types';

// By default NetInfo polls a Google host. The app's own requests show whether its server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watchConnected: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),

  watchForeground(listener) {
    const watching = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => watching.remove();
  },
};
