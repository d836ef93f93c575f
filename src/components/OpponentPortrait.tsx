import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OPPONENT_ART } from '../assets/art/opponentArt';
import { getOpponentId } from '../curriculum/opponents';

interface OpponentPortraitProps {
  level: number;
  height: number;
}

const ASPECT_RATIO = 200 / 160;

export function OpponentPortrait({ level, height }: OpponentPortraitProps): ReactElement {
  const { t } = useTranslation();
  const opponentId = getOpponentId(level);
  const Art = OPPONENT_ART[opponentId];
  return (
    <View accessible role='img' aria-label={t(`common.opponents.${opponentId}`)}>
      <Art width={height * ASPECT_RATIO} height={height} />
    </View>
  );
}
