import { localeField, THEMES } from '@capazo/core/entities';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** What the device remembers with nobody signed in. */
export const deviceSchema = z.object({
  locale: localeField.nullable(),
  theme: z.enum(THEMES),
  /** The address that the user entered, in place of the app's own. */
  server: z.string().nullable(),
});
type Device = z.infer<typeof deviceSchema>;

const initialState: Device = { locale: null, theme: 'system', server: null };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    lookChosen(device, { payload }: PayloadAction<Partial<Pick<Device, 'locale' | 'theme'>>>) {
      device.locale = payload.locale ?? device.locale;
      device.theme = payload.theme ?? device.theme;
    },
    serverChosen(device, { payload: server }: PayloadAction<string | null>) {
      device.server = server;
    },
  },
});

export const { lookChosen, serverChosen } = deviceSlice.actions;
