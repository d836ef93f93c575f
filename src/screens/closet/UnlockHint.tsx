import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PathArt from '../../assets/art/icons/home-path.svg';
import { MINI_GAME_ART } from '../../assets/art/miniGameArt';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import type { RewardSource } from '../../types/adventure';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';

interface UnlockHintProps {
  source: RewardSource;
  caption: string;
}

const ART_SIZE = 64;

/** Shows the menu picture of the activity that grants a locked reward. */
export function UnlockHint({ source, caption }: UnlockHintProps): ReactElement {
  const { captionsEnabled } = useAppSelector(selectSettings);
  const Art = source.kind === 'land' ? PathArt : MINI_GAME_ART[source.puzzleType];
  return (
    <View style={styles.container}>
      <Card style={captionsEnabled && styles.fullWidth} faceStyle={styles.face}>
        <Art width={ART_SIZE} height={ART_SIZE} />
        {captionsEnabled && (
          <Text variant='label' maxFontSizeMultiplier={1} style={styles.caption}>
            {caption}
          </Text>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.screenMargin,
    right: SPACING.screenMargin,
    bottom: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  fullWidth: { alignSelf: 'stretch' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  caption: { flex: 1 },
});
