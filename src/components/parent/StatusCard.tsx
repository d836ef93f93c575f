import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CoachPose } from '../../types/coach';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { ProfileCoach } from '../coach/ProfileCoach';
import { SceneryCard } from '../layout/SceneryCard';
import { useCardLayout } from './useCardLayout';

interface StatusCardProps {
  title: string;
  message: string;
  pose: CoachPose;
}

const COACH_WIDTH_RATIO = 0.9;

/** An empty or error state that fills the free height of the screen. */
export function StatusCard({ title, message, pose }: StatusCardProps): ReactElement {
  const maxWidth = useCardLayout().contentWidth * COACH_WIDTH_RATIO;
  return (
    <Card style={styles.card}>
      <SceneryCard>
        {(height) => <ProfileCoach pose={pose} maxHeight={height} maxWidth={maxWidth} />}
      </SceneryCard>
      <Text role='heading' variant='heading' align='center'>
        {title}
      </Text>
      <Text variant='caption' color='textSecondary' align='center'>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
