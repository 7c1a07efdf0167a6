/** Everything that a worker can be asked to do. */
export { displayPdf, renderPdfPage } from '../picture/pdf';
export { decodePhoto, displayPhoto } from '../picture/photo';
export { assembleRows } from '../rows/assemble';
export { typesetRows } from '../rows/typeset';
export { detectTile } from '../text/detect';
export { recognise } from '../text/recognise';
export { tidyStrips } from '../text/tidy';
export { traceStrips } from '../text/trace';
export { warmUp } from './warm-up';
