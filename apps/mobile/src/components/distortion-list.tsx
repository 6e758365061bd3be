import { quoteThought, type Distortion } from '@cbt/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DistortionSummary } from './distortion-summary';
import { LabelledCard } from './labelled-card';
import { Icon } from '../ui/icon';
import { ListGroup } from '../ui/list-group';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

/** Thinking patterns as rows. Each opens its explanation. */
export function DistortionList({ distortions }: { distortions: Distortion[] }): ReactElement {
  const [openDistortion, setOpenDistortion] = useState<Distortion>();
  return (
    <>
      <ListGroup>
        {distortions.map((distortion) => (
          <Touchable
            key={distortion.id}
            onPress={() => setOpenDistortion(distortion)}
            style={styles.row}
          >
            <DistortionSummary
              distortion={distortion}
              trailing={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
            />
          </Touchable>
        ))}
      </ListGroup>
      {openDistortion && (
        <Sheet isOpen title="Thinking pattern" onClose={() => setOpenDistortion(undefined)}>
          <DistortionSummary distortion={openDistortion} />
          <Text>{openDistortion.explanation}</Text>
          <LabelledCard label="It can sound like">
            <Text variant="quote">{quoteThought(openDistortion.example)}</Text>
          </LabelledCard>
          <LabelledCard label="Ask yourself" tone="primary">
            <Text>{openDistortion.question}</Text>
          </LabelledCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
