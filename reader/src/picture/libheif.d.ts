declare module 'libheif-js/wasm-bundle.js' {
  import type { heif_image, heif_image_handle, MainModule } from 'libheif-js/libheif-wasm/libheif';

  interface Channel {
    width: number;
    height: number;
    stride: number;
    data: Uint8Array;
  }

  /** A function that the package leaves untyped. On failure it gives an error in place of `T`. */
  type Giving<
    Name extends 'heif_js_context_get_primary_image_handle' | 'heif_js_decode_image2',
    T,
  > = Record<Name, (...input: Parameters<MainModule[Name]>) => T | { code: unknown }>;
  type Typed = Giving<'heif_js_context_get_primary_image_handle', heif_image_handle> &
    Giving<'heif_js_decode_image2', { image: heif_image; channels: [Channel] }>;

  const libheif: Omit<MainModule, keyof Typed> & Typed;
  export default libheif;
}
