import { router } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { openHome } from './open-home';
import { openPanicHelp } from '../../components/panic-help-button';
import type { ShortcutId } from '../../services/device';
import { useServices } from '../../services/services';
import { useOptionalSettings } from '../../storage/settings';

/** The returned function opens the editor once storage is ready, unless onboarding is due. */
function useRequestNewEntry(): () => void {
  const onboarded = useOptionalSettings()?.onboarded;
  const isPending = useRef(false);

  const openIfReady = useCallback(() => {
    if (!isPending.current || onboarded === undefined) return;
    isPending.current = false;
    if (onboarded) router.navigate('/entry/new');
  }, [onboarded]);
  useEffect(openIfReady, [openIfReady]);

  return () => {
    isPending.current = true;
    openIfReady();
  };
}

/** Handles taps on the home-screen shortcuts and on the daily reminder. */
export function useExternalNavigation(): void {
  const { shortcuts, reminders } = useServices();
  const requestNewEntry = useRequestNewEntry();

  const handleShortcut = useEffectEvent((shortcutId: ShortcutId) => {
    if (shortcutId === 'panic-help') openPanicHelp();
    else requestNewEntry();
  });

  useEffect(() => {
    // Some Android launchers have no shortcuts.
    shortcuts.installShortcuts().catch(() => undefined);
    return shortcuts.addTapListener((shortcutId) => handleShortcut(shortcutId));
  }, [shortcuts]);

  useEffect(() => reminders.addTapListener(openHome), [reminders]);
}
