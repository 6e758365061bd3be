import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState, type ReactElement } from 'react';

import { CrisisOptions } from './crisis-options';
import { useSafetyAccess } from './use-safety-access';
import { useOptionalSettings } from '../../storage/settings';
import { IconBadge } from '../../ui/icon-badge';
import { Sheet } from '../../ui/sheet';
import { ContactSheet } from '../safety-plan/contact-sheet';
import { PlanReaderSheet } from '../safety-plan/plan-reader-sheet';

interface CrisisSheetProps {
  canOpenPlanEditor: boolean;
  onBreathe: () => void;
  onClose: () => void;
}

export function CrisisSheet({
  canOpenPlanEditor,
  onBreathe,
  onClose,
}: CrisisSheetProps): ReactElement {
  const { canRead, canEdit } = useSafetyAccess();
  const settings = useOptionalSettings();
  const [page, setPage] = useState<'options' | 'plan' | 'new-contact'>('options');

  function openPlanEditor(): void {
    onClose();
    router.navigate('/safety-plan');
  }

  function startBreathing(): void {
    onClose();
    onBreathe();
  }

  if (page === 'plan' && canRead) {
    return (
      <PlanReaderSheet
        onEdit={canOpenPlanEditor && canEdit && settings?.onboarded ? openPlanEditor : undefined}
        onClose={() => setPage('options')}
      />
    );
  }
  return (
    <>
      <Sheet
        isOpen={page !== 'new-contact' || !canEdit}
        title="You don’t have to face this alone"
        badge={<IconBadge icon={HeartHandshake} tone="rose" size={52} />}
        onClose={onClose}
      >
        <CrisisOptions
          onOpenPlan={() => setPage('plan')}
          onAddContact={() => setPage('new-contact')}
          onBreathe={startBreathing}
        />
      </Sheet>
      {page === 'new-contact' && settings && (
        <ContactSheet isHidden={!canEdit} onClose={() => setPage('options')} />
      )}
    </>
  );
}
