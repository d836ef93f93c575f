import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import EmptyStar from '../../assets/art/icons/star-empty.svg';
import FilledStar from '../../assets/art/icons/star-filled.svg';

interface StarRowProps {
  /** 0-3. */
  starCount: number;
  starSize: number;
  direction?: 'row' | 'column';
}

export function StarRow({ starCount, starSize, direction = 'row' }: StarRowProps): ReactElement {
  const { t } = useTranslation();
  // On a dark surface, a cream outline star would look earned.
  const emptyOpacity = useColorScheme() === 'dark' ? 0.35 : 1;
  return (
    <View
      accessible
      role='img'
      aria-label={t('common.stars', { count: starCount })}
      style={{ flexDirection: direction }}
    >
      {[1, 2, 3].map((starNumber) => {
        const isEarned = starNumber <= starCount;
        const Star = isEarned ? FilledStar : EmptyStar;
        return (
          <Star
            key={starNumber}
            width={starSize}
            height={starSize}
            opacity={isEarned ? 1 : emptyOpacity}
          />
        );
      })}
    </View>
  );
}
