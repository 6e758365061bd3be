import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';

import { useOpenCrisisSheet } from './crisis-sheet-provider';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE } from '../../ui/tokens';

export function CrisisBanner(): ReactElement {
  return (
    <TouchableCard tone="rose" onPress={useOpenCrisisSheet()}>
      <Row gap="md">
        <Icon icon={HeartHandshake} color="rose" />
        <Text
          variant="captionStrong"
          color="rose"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={layoutStyles.fill}
        >
          Get help from a person now
        </Text>
        <Icon icon={ChevronRight} color="rose" size={18} />
      </Row>
    </TouchableCard>
  );
}
