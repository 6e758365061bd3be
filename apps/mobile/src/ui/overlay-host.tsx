import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from './layout';
import { useRequiredContext } from '../services/use-required-context';

// Sheets and dialogs are views in the app's own tree, because a native modal would cover the lock.

type Overlays = ReadonlyMap<string, ReactNode>;
type SetOverlay = (id: string, content: ReactNode) => void;

const OverlaysContext = createContext<Overlays>(new Map());
const SetOverlayContext = createContext<SetOverlay | undefined>(undefined);

export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays((currentOverlays) => {
      const nextOverlays = new Map(currentOverlays);
      if (content) nextOverlays.set(id, content);
      else nextOverlays.delete(id);
      return nextOverlays;
    });
  }, []);
  return (
    <SetOverlayContext value={setOverlay}>
      <OverlaysContext value={overlays}>{children}</OverlaysContext>
    </SetOverlayContext>
  );
}

/** Draws the provider's overlays above `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const overlays = [...useContext(OverlaysContext)];
  return (
    <Fragment>
      <View collapsable={false} aria-hidden={overlays.length > 0} style={layoutStyles.fill}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.length - 1}
          style={styles.layer}
        >
          {content}
        </View>
      ))}
    </Fragment>
  );
}

/** Renders `children` in the nearest `OverlayHost`, where they read that host's contexts. */
export function Portal({ children }: PropsWithChildren): null {
  const setOverlay = useRequiredContext(SetOverlayContext, 'OverlayProvider');
  const id = useId();
  useLayoutEffect(() => setOverlay(id, children), [setOverlay, id, children]);
  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);
  return null;
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, overflow: 'hidden' } });
