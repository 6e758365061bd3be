import { MAX_ENTRY_FIELD_LENGTH, type ReportRequest } from '@cbt/core';
import { useState, type ReactElement } from 'react';

import { OfflineNotice, requestFailureMessages } from '../../components/ai-notices';
import { getRequestFailure } from '../../services/request-error';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-device-state';
import { useSettings } from '../../storage/settings';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { FieldError } from '../../ui/field-error';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { SwitchRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

interface ReportSheetProps {
  /** Sent only if the user attaches it. */
  replyText: string;
  onClose: () => void;
}

type ReportReason = ReportRequest['reason'];

const reasonOptions: { value: ReportReason; label: string }[] = [
  { value: 'harmful', label: 'Harmful' },
  { value: 'inaccurate', label: 'Not true' },
  { value: 'offensive', label: 'Offensive' },
  { value: 'unhelpful', label: 'Not helpful' },
  { value: 'other', label: 'Something else' },
];

/** Mount it only while it is open, so that each report starts with nothing attached. */
export function ReportSheet({ replyText, onClose }: ReportSheetProps): ReactElement {
  const { aiClient } = useServices();
  const { anonId } = useSettings();
  const isOnline = useIsOnline();
  const [reason, setReason] = useState<ReportReason>();
  const [isReplyAttached, setIsReplyAttached] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendReport(selectedReason: ReportReason): Promise<void> {
    const report: ReportRequest = { reason: selectedReason };
    if (isReplyAttached) report.reply = replyText.slice(0, MAX_ENTRY_FIELD_LENGTH);
    setIsSending(true);
    setErrorMessage(undefined);
    try {
      await aiClient.sendReport(report, { anonId });
      showToast('success', 'Report sent. Thank you.');
      onClose();
    } catch (error) {
      setErrorMessage(requestFailureMessages[getRequestFailure(error)]);
      setIsSending(false);
    }
  }

  return (
    <Sheet
      isOpen
      title="Report this reply"
      onClose={onClose}
      footer={
        <>
          {errorMessage !== undefined && <FieldError message={errorMessage} />}
          <Button
            label="Send report"
            disabled={!reason || !isOnline}
            isBusy={isSending}
            onPress={() => reason && void sendReport(reason)}
          />
        </>
      }
    >
      {!isOnline && <OfflineNotice />}
      <Text color="textSecondary">What was wrong with it?</Text>
      <Row wrap gap="sm" role="radiogroup" aria-label="Reason">
        {reasonOptions.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </Row>
      <ListGroup>
        <SwitchRow
          title="Attach the reply"
          subtitle="It may repeat things you wrote."
          isOn={isReplyAttached}
          onChange={setIsReplyAttached}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        We keep a report for 90 days. It isn’t linked to you or this phone.
      </Text>
    </Sheet>
  );
}
