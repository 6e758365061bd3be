import { distortions, findDistortions, quoteThought } from '@cbt/core';
import Brain from 'lucide-react-native/icons/brain';
import { useState, type ReactElement } from 'react';

import { FieldGroup } from './field-group';
import { DistortionList } from '../../../components/distortion-list';
import { DistortionSummary } from '../../../components/distortion-summary';
import { Button } from '../../../ui/button';
import { TouchableCard } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { SelectionMark } from '../../../ui/selection-mark';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useEntryValue, type EntryForm } from '../entry-form';

export function DistortionsField({ form }: { form: EntryForm }): ReactElement {
  const selectedIds = useEntryValue(form, (entry) => entry.distortions);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedDistortions = findDistortions(selectedIds);
  const hasSelection = selectedDistortions.length > 0;
  const closeSheet = (): void => setIsSheetOpen(false);

  function toggleDistortion(distortionId: string): void {
    form.editEntry({
      distortions: selectedIds.includes(distortionId)
        ? selectedIds.filter((id) => id !== distortionId)
        : [...selectedIds, distortionId],
    });
  }

  return (
    <FieldGroup
      label="Any thinking patterns?"
      hint="Every mind takes shortcuts. It’s fine if none of them fits."
    >
      {hasSelection && <DistortionList distortions={selectedDistortions} />}
      <Row>
        <Chip
          label={hasSelection ? 'Change patterns' : 'Choose patterns'}
          icon={Brain}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <Sheet
        isOpen={isSheetOpen}
        title="Thinking patterns"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        {distortions.map((distortion) => {
          const isSelected = selectedIds.includes(distortion.id);
          return (
            <TouchableCard
              key={distortion.id}
              role="checkbox"
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => toggleDistortion(distortion.id)}
            >
              <DistortionSummary
                distortion={distortion}
                trailing={<SelectionMark isSelected={isSelected} />}
              />
              <Text variant="caption">{quoteThought(distortion.example)}</Text>
              {isSelected && (
                <Text variant="captionStrong" color="primary">
                  {`Ask yourself: ${distortion.question}`}
                </Text>
              )}
            </TouchableCard>
          );
        })}
      </Sheet>
    </FieldGroup>
  );
}
