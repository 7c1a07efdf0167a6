import { openSettings } from 'expo-linking';

import { reportError } from '../crashReports';

/** Opens the app's page in the system's settings. Null where there is no way to. */
export const openSystemSettings: (() => void) | null = () => void openSettings().catch(reportError);
