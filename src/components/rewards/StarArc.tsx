import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import EmptyStar from '../../assets/art/icons/star-empty.svg';
import FilledStar from '../../assets/art/icons/star-filled.svg';
import type { StarCount } from '../../types/adventure';
import { useAnimation } from '../../ui/animations';

interface StarArcProps {
  starCount: StarCount;
  width: number;
  /** The stars appear one after another. */
  isAnimated?: boolean;
}

/** Lengths are fractions of `width`. */
const STAR_FRAMES = [
  { left: 0, top: 0.16, size: 0.32, rotation: '-14deg' },
  { left: 0.29, top: 0, size: 0.42, rotation: '0deg' },
  { left: 0.68, top: 0.16, size: 0.32, rotation: '14deg' },
];
const HEIGHT_RATIO = 0.48;
const STAGGER_MS = 300;

export function StarArc({ starCount, width, isAnimated = false }: StarArcProps): ReactElement {
  const { t } = useTranslation();
  const scaleIn = useAnimation('scaleIn');
  return (
    <View
      accessible
      role='img'
      aria-label={t('common.stars', { count: starCount })}
      style={{ width, height: width * HEIGHT_RATIO }}
    >
      {STAR_FRAMES.map(({ left, top, size, rotation }, index) => {
        const Star = index < starCount ? FilledStar : EmptyStar;
        const star = <Star width={size * width} height={size * width} />;
        return (
          <View
            key={rotation}
            style={[
              styles.star,
              index >= starCount && styles.emptyStar,
              { left: left * width, top: top * width, transform: [{ rotate: rotation }] },
            ]}
          >
            {isAnimated ? (
              <Animated.View style={[scaleIn, { animationDelay: (index + 1) * STAGGER_MS }]}>
                {star}
              </Animated.View>
            ) : (
              star
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  star: { position: 'absolute' },
  emptyStar: { opacity: 0.6 },
});
