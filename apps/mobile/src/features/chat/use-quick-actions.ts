import type { LucideIcon } from 'lucide-react-native';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wind from 'lucide-react-native/icons/wind';

import { useChatActions } from './chat-actions';
import { useIsOnline } from '../../services/use-device-state';
import type { Tone } from '../../ui/palettes';

interface QuickActionDefinition {
  /** Also the text of the message. */
  label: string;
  icon: LucideIcon;
  tone: Tone;
  isAnsweredOnDevice?: boolean;
}

interface QuickAction extends QuickActionDefinition {
  disabled: boolean;
  onPress: () => void;
}

const definitions: QuickActionDefinition[] = [
  { label: 'Breathe with me', icon: Wind, tone: 'blue', isAnsweredOnDevice: true },
  { label: 'Untangle a thought', icon: Lightbulb, tone: 'violet' },
  { label: 'Suggest a practice', icon: Flower2, tone: 'green' },
  { label: 'Make a mini-plan', icon: ListChecks, tone: 'amber' },
];

export function useQuickActions(): QuickAction[] {
  const { isAwaitingReply, sendText, offerBreathing } = useChatActions();
  const isOnline = useIsOnline();
  return definitions.map((definition) => {
    const { label, isAnsweredOnDevice } = definition;
    return {
      ...definition,
      disabled: isAwaitingReply || (!isOnline && !isAnsweredOnDevice),
      onPress: () => void (isAnsweredOnDevice ? offerBreathing(label) : sendText(label, false)),
    };
  });
}
