import type { ComponentType } from 'react';

import { MotifScene } from '../motif-scene';
import { BackupScene } from './backup-scene';
import { ChangeScene } from './change-scene';
import { GuideScene } from './guide-scene';
import { JournalScene } from './journal-scene';
import { MotivationScene } from './motivation-scene';
import { PlanScene } from './plan-scene';
import { PrivacyScene } from './privacy-scene';
import { ProgressScene } from './progress-scene';
import { SafetyScene } from './safety-scene';
import { SearchScene } from './search-scene';

export const scenes = {
  anxiety: () => <MotifScene category="anxiety" motif="sailboat" />,
  stress: () => <MotifScene category="stress" motif="cairn" />,
  mindfulness: () => <MotifScene category="mindfulness" motif="moon" />,
  panic: () => <MotifScene category="panic" motif="wave" />,
  motivation: MotivationScene,
  change: ChangeScene,
  journal: JournalScene,
  guide: GuideScene,
  privacy: PrivacyScene,
  safety: SafetyScene,
  backup: BackupScene,
  search: SearchScene,
  progress: ProgressScene,
  plan: PlanScene,
} satisfies Record<string, ComponentType>;
