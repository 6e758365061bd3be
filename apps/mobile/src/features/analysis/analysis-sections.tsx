import { canOpenExercise, findDistortions, findExercise, type Analysis } from '@cbt/core';
import { router } from 'expo-router';
import Leaf from 'lucide-react-native/icons/leaf';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ThoughtCard } from './thought-card';
import { DistortionList } from '../../components/distortion-list';
import { ExerciseCard } from '../../components/exercise-card';
import { useIsPremium } from '../../components/use-is-premium';
import { Card, TouchableCard } from '../../ui/card';
import { FadeIn } from '../../ui/fade-in';
import { Icon } from '../../ui/icon';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { CrisisBanner } from '../crisis/crisis-banner';

interface SectionProps {
  title: string;
  /** Shown if there are no children. Without it, an empty section is omitted. */
  emptyText?: string;
  children: ReactNode;
}

const emptySectionTexts = {
  insights: 'Nothing to add to what you wrote this time.',
  prompts: 'No questions this time.',
  exercises: 'No single exercise stood out. You can choose your own in Exercises.',
};

function Section({ title, emptyText, children }: SectionProps): ReactElement | null {
  const isEmpty = Children.count(children) === 0;
  if (isEmpty && emptyText === undefined) return null;
  return (
    <Column gap="sm">
      <Text variant="heading">{title}</Text>
      {isEmpty ? <Text color="textSecondary">{emptyText}</Text> : children}
    </Column>
  );
}

function Breakdown({ analysis }: { analysis: Analysis }): ReactElement {
  const distortions = findDistortions(analysis.distortions);
  return (
    <>
      <ThoughtCard analysis={analysis}>
        <Text selectable>{analysis.breakdown}</Text>
      </ThoughtCard>
      <Section title="Thinking patterns">
        {distortions.length > 0 ? (
          <DistortionList distortions={distortions} />
        ) : (
          <Notice
            tone="green"
            icon={Leaf}
            title="None stood out"
            message="Not every painful thought is a distorted one. Some things are just hard."
          />
        )}
      </Section>
    </>
  );
}

/** Puts help first, and neither repeats nor disputes the user's thought. */
function CrisisBreakdown({ analysis }: { analysis: Analysis }): ReactElement {
  return (
    <Section title="Your safety comes first">
      <Text>What you wrote sounds serious, and you deserve support from a person.</Text>
      <CrisisBanner />
      <Card>
        <Text selectable>{analysis.breakdown}</Text>
      </Card>
    </Section>
  );
}

export function AnalysisSections({ analysis }: { analysis: Analysis }): ReactElement {
  const isPremium = useIsPremium();
  const exercises = [...new Set(analysis.exerciseIds)]
    .flatMap((exerciseId) => findExercise(exerciseId) ?? [])
    // A locked exercise opens the Paywall, which a crisis must never do.
    .filter((exercise) => !analysis.crisis || canOpenExercise(exercise, isPremium));
  const emptyTexts = analysis.crisis ? undefined : emptySectionTexts;

  return (
    <FadeIn style={styles.sections}>
      {analysis.crisis ? (
        <CrisisBreakdown analysis={analysis} />
      ) : (
        <Breakdown analysis={analysis} />
      )}
      <Section title="Insights" emptyText={emptyTexts?.insights}>
        {analysis.insights.map((insight, index) => (
          <Text key={index} selectable>
            {insight}
          </Text>
        ))}
      </Section>
      <Section title="To reflect on" emptyText={emptyTexts?.prompts}>
        {analysis.prompts.map((prompt, index) => (
          <TouchableCard
            key={index}
            accessibilityHint="Opens your entry so that you can answer"
            onPress={() => router.navigate(`/entry/${analysis.entryId}/edit?promptIndex=${index}`)}
          >
            <Row gap="md">
              <Text style={layoutStyles.fill}>{prompt}</Text>
              <Icon icon={PenLine} color="primary" />
            </Row>
          </TouchableCard>
        ))}
      </Section>
      <Section title="Try next" emptyText={emptyTexts?.exercises}>
        {exercises.map((exercise) => (
          <ExerciseCard key={exercise.id} exercise={exercise} destination="player" />
        ))}
      </Section>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.xl } });
