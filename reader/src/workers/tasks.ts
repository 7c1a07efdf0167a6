/** Everything that a worker can be asked to do. */
export { displayPdf, renderPdfPage } from '../picture/pdf';
export { decodePhoto, displayPhoto } from '../picture/photo';
export { detectBand } from '../text/detect';
export { embeddedText } from '../text/embedded';
export { recognise } from '../text/recognise';
export { tidyStrips } from '../text/tidy';
export { traceStrips } from '../text/trace';
export { warmUp } from './warm-up';
