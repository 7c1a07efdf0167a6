// Draws the app's icons and splash from the basket. Run `npm run icons` after changing it.
import sharp from 'sharp';

import { BASKET } from '../../components/art/basket';
import { brand } from '../../constants/theme';

interface Drawing {
  pixels: number;
  /** The share of the square that the basket takes. */
  scale: number;
  /** The ground's corner radius, in a box of 200. Without one there is no ground. */
  corner?: number;
  /** Android tints some icons itself and wants only their outline. */
  silhouette?: boolean;
}

const DRAWINGS: Record<string, Drawing> = {
  'assets/icon.png': { pixels: 1024, scale: 0.8, corner: 0 },
  'assets/adaptive-icon.png': { pixels: 1024, scale: 0.56 },
  'assets/monochrome-icon.png': { pixels: 1024, scale: 0.56, silhouette: true },
  'assets/notification-icon.png': { pixels: 96, scale: 1, silhouette: true },
  'assets/splash.png': { pixels: 600, scale: 0.9 },
  'assets/favicon.png': { pixels: 96, scale: 0.9, corner: 44 },
  'public/icons/icon-192.png': { pixels: 192, scale: 0.8, corner: 44 },
  'public/icons/icon-512.png': { pixels: 512, scale: 0.8, corner: 44 },
  'public/icons/maskable-512.png': { pixels: 512, scale: 0.7, corner: 0 },
};

function markup({ pixels, scale, corner, silhouette }: Drawing): string {
  const [dark, light] = brand.gradient;
  const inset = 100 * (1 - scale);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 200 200">
    <linearGradient id="ground" x2="1" y2="1"><stop stop-color="${light}"/><stop offset="1" stop-color="${dark}"/></linearGradient>
    ${corner === undefined ? '' : `<rect width="200" height="200" rx="${corner}" fill="url(#ground)"/>`}
    <g transform="translate(${inset} ${inset}) scale(${scale})">
      ${silhouette ? BASKET.replace(/#\w{6}/g, brand.onBrand) : BASKET}
    </g>
  </svg>`;
}

for (const [file, drawing] of Object.entries(DRAWINGS)) {
  void sharp(Buffer.from(markup(drawing)))
    .png({ compressionLevel: 9 })
    .toFile(file);
}
