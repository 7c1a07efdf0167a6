import { View, type FlexStyle, type ViewProps } from 'react-native';

import { space, type Space } from '@/constants/scales';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave, and shrinks so that long text wraps. */
  grow?: boolean;
  wrap?: boolean;
}

/** Children one under another. */
export function Stack({ gap, align, justify, grow, wrap, style, ...props }: StackProps) {
  const flow: FlexStyle = {
    // Not `gap`, which on the web would override a style sheet's `rowGap`.
    rowGap: gap && space[gap],
    columnGap: gap && space[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...props} style={[flow, style]} />;
}

/** Children side by side. */
export function Inline({ style, ...props }: StackProps) {
  return <Stack gap="sm" align="center" {...props} style={[{ flexDirection: 'row' }, style]} />;
}
