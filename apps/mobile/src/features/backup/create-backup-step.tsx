import type { RecoveryCode } from '@cbt/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { BackupResult } from './backup-result';
import { RecoveryCodeCard } from './recovery-code-card';
import { useBackup } from './use-backup';
import { IllustratedIntro } from '../../components/illustrated-intro';
import { TaskButton } from '../../components/task-button';
import { Button } from '../../ui/button';
import { TouchableCard } from '../../ui/card';
import { FieldError } from '../../ui/field-error';
import { Header } from '../../ui/header';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SelectionMark } from '../../ui/selection-mark';
import { Text } from '../../ui/text';
import { useBackButton } from '../../ui/use-back-button';

interface CreateBackupStepProps {
  recoveryCode: RecoveryCode;
  isPreviousCode: boolean;
  onReplaceCode: () => void;
  onClose: () => void;
}

export function CreateBackupStep({
  recoveryCode,
  isPreviousCode,
  onReplaceCode,
  onClose,
}: CreateBackupStepProps): ReactElement {
  const { progressPercent, result, failureMessage, saveBackup } = useBackup(recoveryCode);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [isConfirmationRequested, setIsConfirmationRequested] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isRunning = progressPercent !== undefined;
  useBackButton(onClose);

  useEffect(() => {
    if (failureMessage) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [failureMessage]);

  function requestConfirmation(): void {
    setIsConfirmationRequested(true);
    // On a small screen the checkbox is out of view. The next frame includes the error beneath it.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated: false }));
  }

  if (result) return <BackupResult unreadableCount={result.unreadableCount} onClose={onClose} />;
  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title="New backup" onExit={onClose} />}
      footer={
        <TaskButton
          label="Save backup file"
          icon={Share}
          progressLabel="Making your backup"
          progressPercent={progressPercent}
          onPress={isConfirmed ? saveBackup : requestConfirmation}
        />
      }
    >
      {failureMessage !== undefined && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title="The backup wasn’t made"
          message={failureMessage}
        />
      )}
      <IllustratedIntro
        title="Your recovery code"
        message={
          isPreviousCode
            ? 'It’s the same code as last time. Check that you still have it, because nobody can open your backup without it.'
            : 'Write it down or put it in a password manager. Nobody can open your backup without it, not even us.'
        }
      />
      <RecoveryCodeCard recoveryCode={recoveryCode} />
      <TouchableCard
        role="checkbox"
        aria-checked={isConfirmed}
        haptic="selection"
        disabled={isRunning}
        onPress={() => setIsConfirmed(!isConfirmed)}
      >
        <Row gap="md">
          <SelectionMark isSelected={isConfirmed} />
          <Text style={layoutStyles.fill}>I’ve kept this code somewhere other than this phone</Text>
        </Row>
      </TouchableCard>
      {isConfirmationRequested && !isConfirmed && (
        <FieldError message="Keep your code, then tick this to carry on." />
      )}
      {isPreviousCode && !isRunning && (
        <Column>
          <Button label="Use a new code" variant="plain" size="compact" onPress={onReplaceCode} />
          <Text variant="footnote" color="textSecondary" align="center">
            Earlier backups will still need the code they were made with.
          </Text>
        </Column>
      )}
    </Screen>
  );
}
