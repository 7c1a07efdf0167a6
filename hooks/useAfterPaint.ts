import { startTransition, useEffect, useState } from 'react';

export const PAUSE_MS = 150;

/**
 * Follows a value once the screen has had time to draw it; undefined at first. For work that
 * runs in one piece, which `useDeferredValue` may start before the frame is out.
 */
export function useAfterPaint<Value>(value: Value): Value | undefined {
  const [drawn, setDrawn] = useState<Value>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setDrawn(value)), PAUSE_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return drawn;
}
