import type { CrisisContact } from '@cbt/core';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';

import { ContactSheet } from './contact-sheet';
import { LoadFailureNotice } from '../../components/load-failure-notice';
import { useCrisisContacts } from '../../storage/crisis-contacts';
import { IconBadge } from '../../ui/icon-badge';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SkeletonCards } from '../../ui/skeleton';

export function ContactList(): ReactElement {
  const { status, data: contacts, retry } = useCrisisContacts();
  const [openSheet, setOpenSheet] = useState<{ contact?: CrisisContact }>();
  return (
    <>
      {status === 'loading' && <SkeletonCards count={1} />}
      {status === 'failed' && (
        <LoadFailureNotice title="Your contacts didn’t load" onRetry={retry} />
      )}
      {contacts && (
        <ListGroup>
          {contacts.map((contact) => (
            <ListRow
              key={contact.id}
              leading={<IconBadge icon={UserRound} tone="rose" size={36} />}
              title={contact.name}
              subtitle={contact.phoneNumber}
              trailingIcon={PencilLine}
              onPress={() => setOpenSheet({ contact })}
            />
          ))}
          <ListRow
            leading={<IconBadge icon={Plus} size={36} />}
            title="Add someone to call"
            subtitle={contacts.length === 0 ? 'They’ll be one tap away in a crisis.' : undefined}
            trailingIcon={null}
            onPress={() => setOpenSheet({})}
          />
        </ListGroup>
      )}
      {openSheet && (
        <ContactSheet contact={openSheet.contact} onClose={() => setOpenSheet(undefined)} />
      )}
    </>
  );
}
