import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { ShortcutId, Shortcuts } from '../services/device';

// The Android icon names are resources that the app config declares.
const actions: (QuickActions.Action & { id: ShortcutId })[] = [
  {
    id: 'panic-help',
    title: 'Panic help',
    icon: Platform.select({ ios: 'symbol:wind', android: 'shortcut_panic_help' }),
  },
  {
    id: 'new-entry',
    title: 'New entry',
    icon: Platform.select({ ios: 'compose', android: 'shortcut_new_entry' }),
  },
];

export function createShortcuts(): Shortcuts {
  let unreportedLaunchAction = QuickActions.initial;
  return {
    installShortcuts: () => QuickActions.setItems(actions),
    addTapListener(listener) {
      function handleTap(tappedAction: QuickActions.Action | undefined): void {
        const action = actions.find(({ id }) => id === tappedAction?.id);
        if (action) listener(action.id);
      }
      const subscription = QuickActions.addListener(handleTap);
      handleTap(unreportedLaunchAction);
      unreportedLaunchAction = undefined;
      return () => subscription.remove();
    },
  };
}
