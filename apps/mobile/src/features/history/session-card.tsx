import { formatSessionTime, getSessionTitle, listSessionTexts } from '@cbt/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';

import { SessionPicture } from './session-picture';
import { formatSessionRatings } from './session-ratings';
import { PictureCard, thumbnailStyle } from '../../components/picture-card';
import { useToday } from '../../services/use-clock';
import { tables } from '../../storage/tables';
import { useLoadedRecord } from '../../storage/use-records';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Divider } from '../../ui/list-group';
import { Text } from '../../ui/text';

/** `subject` names the exercise. `answers` is for a list in which the exercise is known. */
export type SessionCardVariant = 'subject' | 'answers';

interface SessionCardProps {
  sessionId: string;
  variant: SessionCardVariant;
}

const ANSWER_PREVIEW_LINES = 3;

export const SessionCard = memo(function SessionCard({
  sessionId,
  variant,
}: SessionCardProps): ReactElement | null {
  const today = useToday();
  const session = useLoadedRecord(tables.sessions, sessionId);
  if (!session) return null;

  const time = formatSessionTime(session, today);
  const ratings = formatSessionRatings(session);
  const chevron = <Icon icon={ChevronRight} color="textSecondary" size={18} />;
  const openSession = (): void => router.navigate(`/session/${sessionId}`);

  if (variant === 'subject') {
    return (
      <PictureCard
        picture={<SessionPicture exerciseId={session.exerciseId} style={thumbnailStyle} />}
        title={getSessionTitle(session)}
        subtitle={ratings ? `${time}\n${ratings}` : time}
        trailing={chevron}
        onPress={openSession}
      />
    );
  }

  const texts = listSessionTexts(session);
  return (
    <TouchableCard onPress={openSession}>
      <Row gap="sm">
        <Column fill>
          <Text variant="bodyStrong">{time}</Text>
          {ratings !== undefined && (
            <Text variant="captionStrong" color="primary">
              {ratings}
            </Text>
          )}
        </Column>
        {chevron}
      </Row>
      {texts.length > 0 && <Divider />}
      {texts.map(({ answerId, label, text }) => (
        <Column key={answerId}>
          <Text variant="footnote" color="textSecondary">
            {label}
          </Text>
          <Text numberOfLines={ANSWER_PREVIEW_LINES}>{text}</Text>
        </Column>
      ))}
    </TouchableCard>
  );
});
