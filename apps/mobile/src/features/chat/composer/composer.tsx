import { MAX_MESSAGE_LENGTH, type Conversation } from '@cbt/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ComposerNotices } from './composer-notices';
import { RemainingMessages } from './remaining-messages';
import { useComposer } from './use-composer';
import { useIsOnline } from '../../../services/use-device-state';
import { CharacterCount } from '../../../ui/character-count';
import { Chip, ChipScroller } from '../../../ui/chip';
import { FieldError } from '../../../ui/field-error';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { TextArea } from '../../../ui/text-area';
import { useColors } from '../../../ui/theme';
import { useQuickActions } from '../use-quick-actions';

interface ComposerProps {
  conversation: Conversation;
  hasQuickActions: boolean;
}

const FIELD_HEIGHT = 50;

// At a larger scale the field would show only two lines of a message.
const MAX_FONT_SCALE = 1.5;

// Above the keyboard of a small phone, the chips and the quota would leave no room for messages.
const MIN_HEIGHT_FOR_EXTRAS = 440;

function QuickActionChips(): ReactElement | null {
  const quickActions = useQuickActions();
  if (quickActions.every((action) => action.disabled)) return null;
  return (
    <ChipScroller>
      {quickActions.map(({ label, icon, disabled, onPress }) => (
        <Chip key={label} label={label} icon={icon} disabled={disabled} onPress={onPress} />
      ))}
    </ChipScroller>
  );
}

/** Owns the unsent text, so that a keystroke renders nothing outside this component. */
export function Composer({ conversation, hasQuickActions }: ComposerProps): ReactElement {
  const colors = useColors();
  const isOnline = useIsOnline();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const availableHeight = useWindowDimensions().height - keyboardHeight;
  const hasExtras = availableHeight >= MIN_HEIGHT_FOR_EXTRAS;
  const [isFocused, setIsFocused] = useState(false);
  const { text, isTooLong, canSend, isFlagged, hasSaveFailed, changeText, sendMessage, retrySave } =
    useComposer(conversation);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = isTooLong ? colors.danger : validBorderColor;

  return (
    <>
      <ComposerNotices
        availableHeight={availableHeight}
        isFlagged={isFlagged}
        hasSaveFailed={hasSaveFailed}
        onRetrySave={retrySave}
      />
      {hasExtras && hasQuickActions && text === '' && <QuickActionChips />}
      <Row gap="sm" align="flex-end">
        <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
          <TextArea
            label="Message"
            placeholder="What’s on your mind?"
            value={text}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            minLines={1}
            maxLines={4}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant={canSend ? 'primary' : 'muted'}
          size={FIELD_HEIGHT}
          haptic="selection"
          disabled={!canSend}
          onPress={() => void sendMessage()}
        />
      </Row>
      <CharacterCount length={text.length} limit={MAX_MESSAGE_LENGTH} />
      {isTooLong && <FieldError message="Too long to send." />}
      {hasExtras && isOnline && !isFlagged && !isTooLong && <RemainingMessages />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, borderRadius: FIELD_HEIGHT / 2, borderWidth: 1, overflow: 'hidden' },
});
