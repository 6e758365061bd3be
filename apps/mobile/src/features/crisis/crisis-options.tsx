import type { CrisisContact } from '@cbt/core';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactElement } from 'react';

import { ContactActions } from './contact-actions';
import { EmergencyGuidance } from './emergency-guidance';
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
  const hasContacts = contacts.length > 0;
  const isHelplinePrimary = isOnline && !hasContacts;

  function openHelplineDirectory(): void {
    links.openUrl(`https://${HELPLINE_HOST}`).catch(() => setHasLinkFailed(true));
  }

  return (
    <>
      {contacts.map((contact, index) => (
        <ContactActions key={contact.id} contact={contact} isPrimary={index === 0} />
      ))}
      {isHelplinePrimary && (
        <Button role="link" label={HELPLINE_LABEL} icon={Globe} onPress={openHelplineDirectory} />
      )}
      {hasLinkFailed && (
        <Notice
          tone="danger"
          icon={Globe}
          title="The link didn’t open"
          message={`Type ${HELPLINE_HOST} into any browser.`}
        />
      )}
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
      {isHiddenByLock && (
        <Text variant="caption" color="textSecondary" align="center">
          Unlock the app to see your contacts and safety plan.
        </Text>
      )}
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
