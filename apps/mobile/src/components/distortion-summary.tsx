import type { Distortion, DistortionId } from '@cbt/core';
import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Contrast from 'lucide-react-native/icons/contrast';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pointer from 'lucide-react-native/icons/pointer';
import Repeat from 'lucide-react-native/icons/repeat';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import Telescope from 'lucide-react-native/icons/telescope';
import Weight from 'lucide-react-native/icons/weight';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement, ReactNode } from 'react';

import { TitleBlock } from './title-block';
import { IconBadge } from '../ui/icon-badge';
import { Row } from '../ui/layout';
import type { Tone } from '../ui/palettes';

interface DistortionSummaryProps {
  distortion: Distortion;
  trailing?: ReactNode;
}

const appearances: Record<DistortionId, { icon: LucideIcon; tone: Tone }> = {
  'all-or-nothing': { icon: Contrast, tone: 'amber' },
  catastrophising: { icon: CloudLightning, tone: 'blue' },
  'mind-reading': { icon: Brain, tone: 'violet' },
  'fortune-telling': { icon: Telescope, tone: 'green' },
  overgeneralising: { icon: Repeat, tone: 'rose' },
  'mental-filter': { icon: ZoomIn, tone: 'amber' },
  'discounting-positives': { icon: CircleMinus, tone: 'blue' },
  'emotional-reasoning': { icon: HeartPulse, tone: 'rose' },
  'should-statements': { icon: Ruler, tone: 'green' },
  labelling: { icon: Tag, tone: 'violet' },
  'self-blame': { icon: Weight, tone: 'blue' },
  'other-blame': { icon: Pointer, tone: 'amber' },
};

export function DistortionSummary({ distortion, trailing }: DistortionSummaryProps): ReactElement {
  return (
    <Row gap="md">
      <IconBadge size={40} {...appearances[distortion.id]} />
      <TitleBlock title={distortion.title} subtitle={distortion.summary} maxFontScale={1.25} />
      {trailing}
    </Row>
  );
}
