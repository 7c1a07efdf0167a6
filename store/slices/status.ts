import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './session';
import { historyCompleted, pagePulled } from './sync';

export type Connection = 'online' | 'offline' | 'unreachable';

export type ScanProgress =
  | { step: 'waiting' | 'limit' | 'reading' }
  /** The fraction is null where the platform does not tell. */
  | { step: 'uploading'; fraction: number | null };

/** What is going on now. None of it is stored. */
interface Status {
  defaultServer: string | null;
  /** What the system says of the network. An answer from the server overrules it. */
  hasNetwork: boolean;
  connection: Connection;
  historyLoading: boolean;
  /** A sign-in is not shown until it is on disk, where a reload cannot lose it. */
  storingSession: boolean;
  storageFull: boolean;
  pulled: { received: number; total: number | null };
  upload: { receiptId: string; progress: ScanProgress } | null;
}

const initialState: Status = {
  defaultServer: null,
  hasNetwork: true,
  connection: 'online',
  historyLoading: true,
  storingSession: false,
  storageFull: false,
  pulled: { received: 0, total: null },
  upload: null,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    defaultServerFound(status, { payload: server }: PayloadAction<string | null>) {
      status.defaultServer = server;
    },
    networkChanged(status, { payload: hasNetwork }: PayloadAction<boolean>) {
      if (hasNetwork === status.hasNetwork) return;
      status.hasNetwork = hasNetwork;
      status.connection = hasNetwork ? 'online' : 'offline';
    },
    serverTried(status, { payload: reached }: PayloadAction<boolean>) {
      if (reached) status.connection = 'online';
      else status.connection = status.hasNetwork ? 'unreachable' : 'offline';
    },
    historyLoaded(status) {
      status.historyLoading = false;
    },
    sessionStored(status) {
      status.storingSession = false;
    },
    storageTried(status, { payload: written }: PayloadAction<boolean>) {
      status.storageFull = !written;
    },
    uploadChanged(status, { payload: upload }: PayloadAction<Status['upload']>) {
      status.upload = upload;
    },
  },
  extraReducers: (builder) => {
    const forgetPull = ({ pulled }: Status) => void Object.assign(pulled, initialState.pulled);
    builder
      .addCase(pagePulled, ({ pulled }, { payload }) => {
        if (payload.received === 0) return;
        pulled.received += payload.received;
        pulled.total = pulled.received + payload.remaining;
      })
      .addCase(sessionStarted, (status) => {
        status.storingSession = true;
      })
      .addCase(historyCompleted, forgetPull)
      .addCase(sessionEnded, forgetPull);
  },
});

export const {
  defaultServerFound,
  networkChanged,
  serverTried,
  historyLoaded,
  sessionStored,
  storageTried,
  uploadChanged,
} = statusSlice.actions;
