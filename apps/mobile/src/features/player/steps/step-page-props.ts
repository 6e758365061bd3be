import type { Step } from '@cbt/core';

import type { Player } from '../use-player';

export interface StepPageProps<Kind extends Step['kind'] = Step['kind']> {
  player: Player;
  step: Extract<Step, { kind: Kind }>;
}
