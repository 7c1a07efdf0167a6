import { z } from 'zod';

import type { PickedFile } from './types';

export const GROUPINGS = ['together', 'apart'] as const;

const fileSchema: z.ZodType<PickedFile> = z.object({ uri: z.string(), mimeType: z.string() });

/** Files that wait for more of their kind, or for the user to say how many receipts they are. */
export const traySchema = z.object({ files: z.array(fileSchema), grouping: z.enum(GROUPINGS) });
export type Tray = z.infer<typeof traySchema>;
