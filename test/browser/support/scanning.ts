import { screen } from './fixtures';

const SCAN = /^(Scan receipt|Escanear ticket)$/;
const LIBRARY = /^(Choose from library|Elegir de la galería)$/;

const asFile = (file, index) =>
  Buffer.isBuffer(file)
    ? { name: `receipt-${index + 1}.jpg`, mimeType: 'image/jpeg', buffer: file }
    : file;

/** Presses the button that opens a file chooser, and gives it JPEG buffers or Playwright files. */
export async function chooseFiles(page, name, files) {
  const chooser = page.waitForEvent('filechooser');
  await screen(page).getByRole('button', { name, exact: true }).click();
  await (await chooser).setFiles([files].flat().map(asFile));
}

export const openScan = (page) => screen(page).getByRole('button', { name: SCAN }).click();

/** From Home, in either language, scans a picture. The caller waits for what should follow. */
export async function scanFile(page, file) {
  await openScan(page);
  await chooseFiles(page, LIBRARY, file);
}
