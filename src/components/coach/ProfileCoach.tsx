import type { ComponentProps, ReactElement } from 'react';
import { selectOutfit } from '../../store/adventureSlice';
import { useAppSelector } from '../../store/hooks';
import { selectActiveProfile } from '../../store/profilesSlice';
import type { ChildProfile } from '../../types/profile';
import { CoachCharacter } from './CoachCharacter';

interface ProfileCoachProps extends Omit<
  ComponentProps<typeof CoachCharacter>,
  'avatarColor' | 'outfit'
> {
  /** The active profile by default. */
  profile?: ChildProfile;
}

/** The coach in a child's color and outfit. */
export function ProfileCoach({ profile, ...characterProps }: ProfileCoachProps): ReactElement {
  const { id, avatarColor } = useAppSelector((state) => profile ?? selectActiveProfile(state));
  const outfit = useAppSelector((state) => selectOutfit(state, id));
  return <CoachCharacter {...characterProps} avatarColor={avatarColor} outfit={outfit} />;
}
