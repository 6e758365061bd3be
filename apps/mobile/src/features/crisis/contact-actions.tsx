import { buildContactUrl, type ContactMethod, type CrisisContact } from '@cbt/core';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { BUTTON_HEIGHT, COMPACT_FONT_SCALE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface ContactActionsProps {
  contact: CrisisContact;
  isPrimary: boolean;
}

export function ContactActions({ contact, isPrimary }: ContactActionsProps): ReactElement {
  const { links } = useServices();
  const colors = useColors();
  const [failedMethod, setFailedMethod] = useState<ContactMethod>();
  const foreground = isPrimary ? 'onPrimary' : 'primary';
  const backgroundColor = isPrimary ? colors.primary : colors.primaryContainer;

  async function openContactUrl(method: ContactMethod): Promise<void> {
    const url = buildContactUrl(method, contact.phoneNumber);
    setFailedMethod(url ? undefined : method);
    try {
      if (url) await links.openUrl(url);
    } catch {
      setFailedMethod(method);
    }
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Touchable
          onPress={() => void openContactUrl('call')}
          style={[styles.callButton, { backgroundColor }]}
        >
          <Icon icon={Phone} color={foreground} />
          <Column fill>
            <Text variant="button" color={foreground}>{`Call ${contact.name}`}</Text>
            <Text variant="footnote" color={foreground} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {contact.phoneNumber}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon={MessageSquareText}
          label={`Text ${contact.name}`}
          variant="tonal"
          size={BUTTON_HEIGHT}
          onPress={() => void openContactUrl('text')}
        />
      </Row>
      {failedMethod && (
        <Notice
          tone="danger"
          icon={PhoneOff}
          title={`The ${failedMethod} didn’t start`}
          message={`You can ${failedMethod} ${contact.phoneNumber} from any phone.`}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  callButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
});
