import { router, usePathname } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { openHome } from './open-home';
import { openPanicHelp } from '../../components/panic-help-button';
import type { ShortcutId } from '../../services/device';
import { useServices } from '../../services/services';
import { useOptionalSettings } from '../../storage/settings';
import { navigateBack } from '../../ui/navigate-back';

/**
 * The returned function closes Panic help, then calls `openScreen` once the private stack is
 * mounted and focused. An earlier call would push a second stack. Onboarding drops the request.
 */
function useRequestPrivateScreen(): (openScreen: () => void) => void {
  const onboarded = useOptionalSettings()?.onboarded;
  const isPanicHelpOpen = usePathname() === '/panic';
  const pendingRequest = useRef<() => void>(undefined);

  const runPendingRequest = useCallback(() => {
    if (onboarded === undefined || isPanicHelpOpen) return;
    if (onboarded) pendingRequest.current?.();
    pendingRequest.current = undefined;
  }, [onboarded, isPanicHelpOpen]);
  useEffect(runPendingRequest, [runPendingRequest]);

  return (openScreen) => {
    pendingRequest.current = openScreen;
    if (isPanicHelpOpen) navigateBack();
    else runPendingRequest();
  };
}

/** Handles taps on the home-screen shortcuts and on the daily reminder. */
export function useExternalNavigation(): void {
  const { shortcuts, reminders } = useServices();
  const requestPrivateScreen = useRequestPrivateScreen();

  const handleShortcutTap = useEffectEvent((shortcutId: ShortcutId) => {
    if (shortcutId === 'panic-help') openPanicHelp();
    else requestPrivateScreen(() => router.navigate('/entry/new'));
  });
  const handleReminderTap = useEffectEvent(() => requestPrivateScreen(openHome));

  useEffect(() => {
    // Some Android launchers have no shortcuts.
    shortcuts.installShortcuts().catch(() => undefined);
    return shortcuts.addTapListener((shortcutId) => handleShortcutTap(shortcutId));
  }, [shortcuts]);

  useEffect(() => reminders.addTapListener(() => handleReminderTap()), [reminders]);
}
