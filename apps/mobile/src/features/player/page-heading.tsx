import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/text';
import { useInitialFocus } from '../../ui/use-initial-focus';

interface PageHeadingProps {
  variant?: 'title' | 'heading';
  align?: 'left' | 'center';
  children: string;
}

/** Takes the screen reader's focus when its page appears. */
export function PageHeading({
  variant = 'title',
  align,
  children,
}: PageHeadingProps): ReactElement {
  return (
    <View ref={useInitialFocus()} accessible>
      <Text variant={variant} align={align}>
        {children}
      </Text>
    </View>
  );
}
