import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { IconBadge } from './icon-badge';
import { layoutStyles, Row } from './layout';
import type { Tone } from './palettes';
import { Text } from './text';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from './tokens';
import { useScreenInsets } from './use-screen-insets';
import { useAnnouncement } from '../services/use-announcement';

type ToastType = 'success' | 'error' | 'info';

interface ToastCardProps {
  type: ToastType;
  message: string | undefined;
}

const appearances: Record<ToastType, { icon: LucideIcon; tone: Tone }> = {
  success: { icon: CircleCheck, tone: 'primary' },
  error: { icon: CircleAlert, tone: 'danger' },
  info: { icon: Info, tone: 'blue' },
};

/** Toasts are drawn above the lock, so `message` must never hold the user's text. */
export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'success' ? 2500 : 5000 });
}

function ToastCard({ type, message }: ToastCardProps): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <Row
      gap="md"
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <IconBadge size={36} {...appearances[type]} />
      <Text variant="captionStrong" style={layoutStyles.shrink}>
        {message}
      </Text>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: ({ isVisible, text1 }) => isVisible && <ToastCard type="success" message={text1} />,
  error: ({ isVisible, text1 }) => isVisible && <ToastCard type="error" message={text1} />,
  info: ({ isVisible, text1 }) => isVisible && <ToastCard type="info" message={text1} />,
};

export function ToastHost(): ReactElement {
  // The offset clears the header, so that a toast never covers Panic help.
  const topOffset = useScreenInsets().top + MIN_TOUCH_SIZE + spacing.xl;
  return <Toast config={toastConfig} topOffset={topOffset} />;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    padding: spacing.sm,
    paddingRight: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
});
