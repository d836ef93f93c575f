import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Narration } from '../../hooks/useNarration';
import type { CoachPose } from '../../types/coach';
import { MeasuredView } from '../../ui/components/MeasuredView';
import { SpeakingCoach } from './SpeakingCoach';

interface AutoSizedCoachProps {
  narration: Narration;
  pose?: CoachPose;
  style?: StyleProp<ViewStyle>;
}

/** A `SpeakingCoach` that fills the free space of its parent. */
export function AutoSizedCoach({ narration, pose, style }: AutoSizedCoachProps): ReactElement {
  return (
    <MeasuredView style={style}>
      {({ width, height }) => (
        <SpeakingCoach narration={narration} pose={pose} maxHeight={height} maxWidth={width} />
      )}
    </MeasuredView>
  );
}
