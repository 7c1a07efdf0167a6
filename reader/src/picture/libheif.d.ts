declare module 'libheif-js/wasm-bundle.js' {
  import type { MainModule } from 'libheif-js/libheif-wasm/libheif';

  /** The package leaves these untyped. Each is replaced whenever the memory grows. */
  interface Memory {
    HEAPU8: Uint8Array;
    HEAPU32: Uint32Array;
  }

  const libheif: Omit<MainModule, keyof Memory> & Memory;
  export default libheif;
}
