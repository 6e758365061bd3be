import { isBlank, type SafetyPlanPart } from '@cbt/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { PartTitle } from './part-title';
import { planPrompts } from './plan-prompts';
import { useAnnouncement } from '../../services/use-announcement';
import { Chip } from '../../ui/chip';
import { FadeIn } from '../../ui/fade-in';
import { Row } from '../../ui/layout';
import { GroupTitle } from '../../ui/list-group';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/tokens';

interface PartFieldProps {
  part: SafetyPlanPart;
  text: string;
  onChangeText: (text: string) => void;
}

function appendLine(text: string, line: string): string {
  return isBlank(text) ? line : `${text.trimEnd()}\n${line}`;
}

export function PartField({ part, text, onChangeText }: PartFieldProps): ReactElement {
  const { question, hint, suggestions } = planPrompts[part];
  const unusedSuggestions = suggestions.filter((suggestion) => !text.includes(suggestion));
  useAnnouncement(question);
  return (
    <FadeIn style={{ gap: spacing.md, paddingTop: spacing.sm }}>
      <PartTitle part={part} />
      <TextField
        multiline
        minLines={4}
        label={question}
        labelVariant="heading"
        hint={hint}
        placeholder="In your own words"
        value={text}
        onChangeText={onChangeText}
      />
      {unusedSuggestions.length > 0 && <GroupTitle>Ideas to start from</GroupTitle>}
      <Row wrap gap="sm">
        {unusedSuggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            icon={Plus}
            label={suggestion}
            onPress={() => onChangeText(appendLine(text, suggestion))}
          />
        ))}
      </Row>
    </FadeIn>
  );
}
