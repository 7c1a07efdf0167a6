/** PDFium's C interface. The package's own wrapper gives a page's text but not where it stands. */
import { PDFiumModule } from '@hyzyla/pdfium';

import { InputError } from '../errors';
import { checkPageCount, damagedFile } from './inspect';

/** A pointer into PDFium's memory. */
export type Handle = number;

interface TextFunctions {
  _FPDF_InitLibrary(): void;
  _FPDFText_GetUnicode(text: Handle, index: number): number;
  _FPDFText_GetLooseCharBox(text: Handle, index: number, box: Handle): number;
  _FPDFText_GetCharAngle(text: Handle, index: number): number;
  _FPDFText_GetTextObject(text: Handle, index: number): Handle;
  _FPDFTextObj_GetTextRenderMode(object: Handle): number;
  HEAPF32: Float32Array;
}

type Module = Awaited<ReturnType<typeof PDFiumModule>>;

export const pdfium = (await PDFiumModule({})) as Module & TextFunctions;
pdfium._FPDF_InitLibrary();

const NEEDS_PASSWORD = 4;

function refusal(): InputError {
  return pdfium._FPDF_GetLastError() === NEEDS_PASSWORD
    ? new InputError('unsupported_file', 'The PDF needs a password. Save a copy without one.')
    : damagedFile();
}

function visitPage<T>(document: Handle, index: number, visit: Visit<T>): T {
  const page = pdfium._FPDF_LoadPage(document, index);
  if (!page) throw damagedFile();
  try {
    return visit(page, index);
  } finally {
    pdfium._FPDF_ClosePage(page);
  }
}

type Visit<T> = (page: Handle, index: number) => T;

export function mapPages<T>(file: Uint8Array, visit: Visit<T>): T[] {
  const bytes = pdfium.wasmExports.malloc(file.length);
  pdfium.HEAPU8.set(file, bytes);
  const document = pdfium._FPDF_LoadMemDocument(bytes, file.length, 0);
  try {
    if (!document) throw refusal();
    const length = pdfium._FPDF_GetPageCount(document);
    if (length === 0) throw damagedFile();
    checkPageCount(length);
    return Array.from({ length }, (_, index) => visitPage(document, index, visit));
  } finally {
    pdfium._FPDF_CloseDocument(document);
    pdfium.wasmExports.free(bytes);
  }
}
