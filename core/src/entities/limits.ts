const MB = 1024 * 1024;

export const LIMITS = {
  scansPerDay: 10,
  fileBytes: 25 * MB,
  filePixels: 120_000_000,
  photosPerReceipt: 6,
  pdfPagesPerReceipt: 10,
  linesPerReceipt: 1000,
  syncRecords: 500,
  syncBytes: 5 * MB,
  uploadsPerMinute: 60,
  nameLength: 120,
  /** In whole currency units. */
  amount: 9_999_999,
  quantity: 9_999,
} as const;
