export interface PdfPage {
  rows?: readonly string[];
  /** The rows are there but not drawn, as a scanner app's text is. */
  invisible?: boolean;
  /** A picture that covers the page. */
  scan?: { jpeg: Buffer; width: number; height: number };
}

const [WIDTH, MARGIN, LEADING] = [270, 20, 13];
const FONT = '<</Type/Font/Subtype/Type1/BaseFont/Courier/Encoding/WinAnsiEncoding>>';
const [FIRST_PAGE, OBJECTS_PER_PAGE] = [3, 3];

const stream = (entries: string, bytes: string) =>
  `<<${entries}/Length ${bytes.length}>>\nstream\n${bytes}\nendstream`;

const literal = (text: string) => `(${text.replace(/[()\\]/g, '\\$&').replaceAll('€', '\x80')})`;

function objectsOf({ rows = [], invisible, scan }: PdfPage, id: number): string[] {
  const height = scan
    ? Math.round((WIDTH * scan.height) / scan.width)
    : rows.length * LEADING + 2 * MARGIN;
  const text = `BT /F 10 Tf ${invisible ? 3 : 0} Tr ${LEADING} TL ${MARGIN} ${height - MARGIN} Td
    ${rows.map((row) => `${literal(row)} '`).join('\n')} ET`;
  return [
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${WIDTH} ${height}]/Contents ${id + 1} 0 R
      /Resources<</Font<</F${FONT}>>/XObject<</Scan ${id + 2} 0 R>>>>>>`,
    stream('', scan ? `${text} ${WIDTH} 0 0 ${height} 0 0 cm /Scan Do` : text),
    scan
      ? stream(
          `/Subtype/Image/Width ${scan.width}/Height ${scan.height}
            /ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`,
          scan.jpeg.toString('latin1'),
        )
      : 'null',
  ];
}

/** Makes an electronic receipt. `trailer` adds entries to the file's own dictionary. */
export function renderPdf(pages: readonly PdfPage[], trailer = ''): Buffer {
  const idOf = (index: number) => FIRST_PAGE + index * OBJECTS_PER_PAGE;
  const kids = pages.map((_, index) => `${idOf(index)} 0 R`).join(' ');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${kids}]>>`,
    ...pages.flatMap((page, index) => objectsOf(page, idOf(index))),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const end = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R${trailer}>>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + table + end, 'latin1');
}
