import { findDistortion, formatEmotionName, localDateSchema, parseLocalDate } from '@cbt/core';
import { format } from 'date-fns/format';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EntryList } from './entry-list';
import { DistortionList } from '../../components/distortion-list';
import { getEmotionTone } from '../../components/emotion-tones';
import { selectEntries } from '../../storage/journal-queries';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Column, Row } from '../../ui/layout';
import { FixedScreen } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { spacing } from '../../ui/tokens';

type FilterParameters = Partial<Record<'emotion' | 'distortion' | 'from', string>>;

/** The saved entries with one emotion or thinking pattern, as opened from Progress. */
export function FilteredEntriesScreen(): ReactElement {
  const {
    emotion: emotionName,
    distortion: distortionId = '',
    from,
  } = useLocalSearchParams<FilterParameters>();
  const fromDate = localDateSchema.allows(from) ? from : undefined;
  const distortion = findDistortion(distortionId);
  const selection = useMemo(
    () => selectEntries('saved', { emotionName, distortionId, fromDate }),
    [emotionName, distortionId, fromDate],
  );

  return (
    <FixedScreen header={<Header title="Entries" />}>
      <EntryList
        selection={selection}
        header={
          <Column gap="md" style={styles.listHeader}>
            {distortion && <DistortionList distortions={[distortion]} />}
            <Row wrap gap="sm">
              {emotionName ? (
                <Tag label={formatEmotionName(emotionName)} tone={getEmotionTone(emotionName)} />
              ) : null}
              {fromDate !== undefined && (
                <Tag
                  icon={CalendarDays}
                  label={`Since ${format(parseLocalDate(fromDate), 'd MMMM')}`}
                />
              )}
            </Row>
          </Column>
        }
        emptyState={
          <EmptyState
            scene="search"
            title="No entries here"
            message="Nothing you’ve saved matches this."
            action={{ label: 'Open your journal', onPress: () => router.dismissTo('/journal') }}
          />
        }
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
