import type { CrisisContact } from '@cbt/core';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ContactActions } from './contact-actions';
import { EmergencyGuidance } from './emergency-guidance';
import { UnlockButton } from './unlock-button';
import { useSafetyAccess } from './use-safety-access';
import { LoadFailureNotice } from '../../components/load-failure-notice';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-device-state';
import { useCrisisContacts } from '../../storage/crisis-contacts';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

interface CrisisOptionsProps {
  onOpenPlan: () => void;
  onAddContact: () => void;
  onBreathe: () => void;
}

const HELPLINE_HOST = 'findahelpline.com';
const HELPLINE_LABEL = 'Find a crisis line near you';
const ADVICE_TEXT =
  'If you might hurt yourself or you’re in danger, call your local emergency number or a crisis line now. A person can help in ways this app can’t.';
// Below this window height at 100% text, the buttons precede the advice so that they are in view.
const COMPACT_HEIGHT = 600;

function OptionList({
  contacts,
  onOpenPlan,
  onAddContact,
  onBreathe,
}: CrisisOptionsProps & { contacts: CrisisContact[] }): ReactElement {
  const { links } = useServices();
  const { canRead, canEdit, isHiddenByLock } = useSafetyAccess();
  const isOnline = useIsOnline();
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  const hasContacts = contacts.length > 0;
  const isHelplinePrimary = isOnline && !hasContacts;

  function openHelplineDirectory(): void {
    links.openUrl(`https://${HELPLINE_HOST}`).catch(() => setHasLinkFailed(true));
  }

  return (
    <>
      {!isCompact && <Text>{ADVICE_TEXT}</Text>}
      {contacts.map((contact, index) => (
        <ContactActions key={contact.id} contact={contact} isPrimary={index === 0} />
      ))}
      {isHelplinePrimary && (
        <Button role="link" label={HELPLINE_LABEL} icon={Globe} onPress={openHelplineDirectory} />
      )}
      {isHiddenByLock && <UnlockButton />}
      {hasLinkFailed && (
        <Notice
          tone="danger"
          icon={Globe}
          title="The link didn’t open"
          message={`Type ${HELPLINE_HOST} into any browser.`}
        />
      )}
      {isCompact && <Text>{ADVICE_TEXT}</Text>}
      {!hasContacts && <EmergencyGuidance />}
      <ListGroup>
        {!isHelplinePrimary && (
          <ListRow
            role="link"
            icon={Globe}
            title={HELPLINE_LABEL}
            subtitle={isOnline ? HELPLINE_HOST : `${HELPLINE_HOST} needs a connection`}
            trailingIcon={ArrowUpRight}
            onPress={openHelplineDirectory}
          />
        )}
        {canRead && <ListRow icon={ShieldCheck} title="Open my safety plan" onPress={onOpenPlan} />}
        {canEdit && !hasContacts && (
          <ListRow icon={UserPlus} title="Add someone to call" onPress={onAddContact} />
        )}
        <ListRow icon={Wind} title="Breathe with me" onPress={onBreathe} />
      </ListGroup>
    </>
  );
}

function OptionListWithContacts(props: CrisisOptionsProps): ReactElement {
  const { status, data: contacts = [], retry } = useCrisisContacts();
  return (
    <>
      <OptionList contacts={contacts} {...props} />
      {status === 'failed' && (
        <LoadFailureNotice title="Your contacts didn’t load" onRetry={retry} />
      )}
    </>
  );
}

/** Never waits for storage: until contacts load, it offers the help that needs none. */
export function CrisisOptions(props: CrisisOptionsProps): ReactElement {
  const { canRead } = useSafetyAccess();
  return canRead ? <OptionListWithContacts {...props} /> : <OptionList contacts={[]} {...props} />;
}
