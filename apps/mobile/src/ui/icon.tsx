import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from './palettes';
import { useColors } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Icons are decorative: the control that holds one supplies the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  isFilled = false,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />
    </View>
  );
}
