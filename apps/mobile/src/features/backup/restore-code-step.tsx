import {
  isRecoveryCode,
  normaliseRecoveryCode,
  RECOVERY_CODE_LENGTH,
  type RecoveryCode,
} from '@cbt/core';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { formatRestoreFailure, type RestoreFailure } from './restore-failures';
import { IllustratedIntro } from '../../components/illustrated-intro';
import { SummaryRow } from '../../components/summary-row';
import { TaskButton } from '../../components/task-button';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

interface RestoreCodeStepProps {
  header: ReactNode;
  fileName: string;
  failure: RestoreFailure | undefined;
  progressPercent: number | undefined;
  onChooseFile: () => void;
  onUnlock: (recoveryCode: RecoveryCode) => void;
}

function describeCodeError(code: string, failure: RestoreFailure | undefined): string | undefined {
  if (code.length !== RECOVERY_CODE_LENGTH)
    return `A recovery code has ${RECOVERY_CODE_LENGTH} characters, and this has ${code.length}.`;
  if (!isRecoveryCode(code)) return 'A recovery code uses only 0–9 and A–F.';
  return failure && formatRestoreFailure(failure);
}

export function RestoreCodeStep({
  header,
  fileName,
  failure,
  progressPercent,
  onChooseFile,
  onUnlock,
}: RestoreCodeStepProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const [submittedCode, setSubmittedCode] = useState<string>();
  const code = normaliseRecoveryCode(typedText);
  const error = code === submittedCode ? describeCodeError(code, failure) : undefined;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // With large text the error would appear out of view.
  useEffect(() => {
    if (error) scrollRef.current?.scrollToEnd({ animated: false });
  }, [error]);

  function submitCode(): void {
    setSubmittedCode(code);
    if (isRecoveryCode(code)) onUnlock(code);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={header}
      footer={
        <TaskButton
          label="Open backup"
          progressLabel="Checking your backup"
          progressPercent={progressPercent}
          onPress={submitCode}
        />
      }
    >
      <IllustratedIntro title="Enter your code" message="You kept it when you made this backup." />
      <ListGroup>
        <SummaryRow icon={FileLock} tone="blue" title={fileName} />
      </ListGroup>
      <TextField
        multiline
        label="Recovery code"
        hint="Capitals, spaces and dashes don’t matter."
        placeholder="Type or paste it here"
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        value={typedText}
        error={error}
        onChangeText={setTypedText}
        onSubmitEditing={submitCode}
      />
      {error === undefined && (
        <Text variant="caption" color="textSecondary" align="right">
          {`${code.length} of ${RECOVERY_CODE_LENGTH} characters`}
        </Text>
      )}
      <Button label="Choose another file" variant="plain" size="compact" onPress={onChooseFile} />
    </Screen>
  );
}
