import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from './tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: ColumnProps): ReactElement {
  const layoutStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, fill && layoutStyles.fill, style]} {...props} />;
}

export function Row({ align = 'center', wrap, style, ...props }: RowProps): ReactElement {
  const rowStyle: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[rowStyle, style]} {...props} />;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Fills the spare height of scrolling content, without shrinking below its own height. */
  grow: { flexGrow: 1 },
  /** Lets text in a row wrap instead of overflowing. */
  shrink: { flexShrink: 1 },
});
