import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BIG_IDEA_ART } from '../../assets/art/bigIdeaArt';
import { THREATENED_PIECE_ART } from '../../assets/art/threatenedPieceArt';
import type { BannerContent } from '../../types/miniGame';
import type { OpeningTask } from '../../types/puzzle';
import { Glyph } from '../../ui/components/Glyph';
import { SPACING } from '../../ui/tokens';
import { BANNER_ART_SIZE, BannerCard } from './BannerCard';
import { GainCard } from './GainCard';
import { OpeningBadge } from './OpeningBadge';

interface PuzzleBannerProps {
  content: BannerContent;
  pulsingTask?: OpeningTask;
}

function KingSafetyCard({ isSafe }: { isSafe: boolean }): ReactElement {
  const { t } = useTranslation();
  const Art = isSafe ? BIG_IDEA_ART.kingSafety : THREATENED_PIECE_ART.w.k;
  return (
    <BannerCard variant='goal' label={t(isSafe ? 'miniGames.kingSafe' : 'miniGames.kingInDanger')}>
      <Art width={BANNER_ART_SIZE} height={BANNER_ART_SIZE} />
      <Glyph name={isSafe ? 'check' : 'warning'} size={28} color='onAccent' />
    </BannerCard>
  );
}

function renderContent({ content, pulsingTask }: PuzzleBannerProps): ReactNode {
  switch (content.kind) {
    case 'tasks':
      return content.badges.map((badge, index) => (
        <OpeningBadge
          key={index}
          {...badge}
          color={content.color}
          isPulsing={!badge.isDone && badge.task === pulsingTask}
        />
      ));
    case 'comparison':
      return (
        <>
          <GainCard variant='reference' gain={content.baselineGain} />
          <GainCard variant='goal' gain={content.gain} />
        </>
      );
    case 'gain':
      return <GainCard variant='goal' gain={content.gain} />;
    case 'kingSafety':
      return <KingSafetyCard isSafe={content.isSafe} />;
  }
}

/** Pictures the puzzle's goal above the board. */
export function PuzzleBanner(props: PuzzleBannerProps): ReactElement {
  return <View style={styles.banner}>{renderContent(props)}</View>;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screenMargin,
  },
});
