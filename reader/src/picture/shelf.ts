import { PAGE_BYTES } from './raster';

export type Borrow = () => SharedArrayBuffer;

/**
 * Lends out memory for pages. Shared memory is freed only once every thread that has seen it
 * happens to collect its garbage, so fresh buffers would pile up where these are used again.
 */
export function createShelf() {
  const shelf: SharedArrayBuffer[] = [];

  return async function lendTo<T>(work: (borrow: Borrow) => Promise<T>): Promise<T> {
    const lent: SharedArrayBuffer[] = [];
    const result = await work(() => {
      const memory = shelf.pop() ?? new SharedArrayBuffer(PAGE_BYTES);
      lent.push(memory);
      return memory;
    });
    // Work that failed keeps its memory, since a worker may still be writing to it.
    shelf.push(...lent);
    return result;
  };
}
