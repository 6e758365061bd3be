import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { Button } from '../ui/button';
import type { ButtonVariant } from '../ui/button-colors';

interface PanicHelpButtonProps {
  label?: string;
  variant?: ButtonVariant;
}

export function openPanicHelp(): void {
  router.navigate('/panic');
}

export function PanicHelpButton({
  label = 'Panic help',
  variant = 'tonal',
}: PanicHelpButtonProps): ReactElement {
  return (
    <Button
      label={label}
      icon={LifeBuoy}
      variant={variant}
      size="compact"
      onPress={openPanicHelp}
    />
  );
}
