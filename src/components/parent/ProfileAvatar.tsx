import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AvatarColor } from '../../types/profile';
import { RADIUS } from '../../ui/tokens';
import { useAvatarBackdropColor } from '../../ui/useAvatarBackdropColor';
import { CoachCharacter } from '../coach/CoachCharacter';

interface ProfileAvatarProps {
  avatarColor: AvatarColor;
  size?: number;
}

// As fractions of the diameter; together they center the head.
const COACH_HEIGHT_RATIO = 1.55;
const COACH_TOP_RATIO = -0.15;

/** The coach's head in a circle. */
export function ProfileAvatar({ avatarColor, size = 56 }: ProfileAvatarProps): ReactElement {
  const backgroundColor = useAvatarBackdropColor(avatarColor);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <View style={{ top: size * COACH_TOP_RATIO }}>
        <CoachCharacter avatarColor={avatarColor} maxHeight={size * COACH_HEIGHT_RATIO} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
