import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BIG_IDEA_ART } from '../../assets/art/bigIdeaArt';
import { getBigIdea } from '../../curriculum/bigIdeas';
import type { Narration } from '../../hooks/useNarration';
import type { BigIdeaId } from '../../types/curriculum';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import { Text } from '../../ui/components/Text';
import { EDGE_WIDTH, RADIUS, SPACING } from '../../ui/tokens';

interface BigIdeaBadgeProps {
  bigIdeaId: BigIdeaId;
  narration: Narration;
  isTitleVisible: boolean;
}

const ART_SIZE = 54;

/** A tap speaks the Big Idea. */
export function BigIdeaBadge({
  bigIdeaId,
  narration,
  isTitleVisible,
}: BigIdeaBadgeProps): ReactElement {
  const { title, promptLineId } = getBigIdea(bigIdeaId);
  const Art = BIG_IDEA_ART[bigIdeaId];
  return (
    <RaisedPressable
      label={title}
      tone='yellow'
      radius={RADIUS.card}
      edgeWidth={EDGE_WIDTH.card}
      onPress={() => narration.playLines([promptLineId])}
      faceStyle={styles.face}
    >
      <View>
        <Art width={ART_SIZE} height={ART_SIZE} />
      </View>
      {isTitleVisible && (
        <Text variant='label' maxFontSizeMultiplier={1} style={styles.title}>
          {title}
        </Text>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', gap: SPACING.sm, padding: 6 },
  title: { flex: 1, fontSize: 15, lineHeight: 18 },
});
