import { z } from 'zod';

import { receiptSchema } from '../entities';
import { extractionSchema } from '../extraction';
import { instantSchema } from '../time';

/** How many scans are left today, and when the count starts again. */
export const allowanceSchema = z.object({ scansLeft: z.int(), resetAt: instantSchema });
export type Allowance = z.infer<typeof allowanceSchema>;

export const scanReplySchema = receiptSchema
  .pick({ id: true, state: true, duplicateOfId: true, rejectReason: true })
  .extend(allowanceSchema.shape)
  .extend(extractionSchema.shape);
export type ScanReply = z.infer<typeof scanReplySchema>;

/** One link for each photo or PDF page, relative to the server. `url` is the first. */
export const imageLinksSchema = z.object({
  url: z.string(),
  urls: z.array(z.string()),
  expiresAt: instantSchema,
});
export type ImageLinks = z.infer<typeof imageLinksSchema>;
