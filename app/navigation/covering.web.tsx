import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Covering } from './covering';

function Wrapper({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? 'inherit' : 'hidden';
  return <div style={{ display: 'contents', visibility }}>{children}</div>;
}

/**
 * The web's stack takes a covered screen out of layout. Its list would then measure every row as
 * having no height, and draw thousands of them. So the screen keeps its place and is only hidden.
 */
export const covering: Covering = { presentation: 'transparentModal', Wrapper };
