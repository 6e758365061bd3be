import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createLockAwareServices } from './lock-aware-services';
import { useLockController } from './lock-provider';
import { LockScreen } from './lock-screen';
import { useIsLocked } from './use-is-locked';
import { ServicesContext, useServices } from '../../services/services';
import { useAppStatus } from '../../services/use-device-state';
import { layoutStyles } from '../../ui/layout';

/** Covers `children` while the app is locked. They stay mounted, so unsaved text is kept. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const controller = useLockController();
  const isLocked = useIsLocked();
  // Backs up iOS's app-switcher blur, which is skipped if the user leaves just after returning.
  const isInBackground = useAppStatus() === 'background';
  const lockAwareServices = useMemo(
    () => createLockAwareServices(services, controller),
    [services, controller],
  );
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[layoutStyles.fill, (isLocked || isInBackground) && styles.hidden]}
      >
        <ServicesContext value={lockAwareServices}>{children}</ServicesContext>
      </View>
      {isLocked && (
        <View role="dialog" aria-modal aria-label="Lock screen" style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
