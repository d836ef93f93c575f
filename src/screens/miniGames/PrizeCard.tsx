import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { BIG_IDEA_ART } from '../../assets/art/bigIdeaArt';
import GiftArt from '../../assets/art/icons/reward.svg';
import StarArt from '../../assets/art/icons/star-filled.svg';
import { PIECE_ART } from '../../assets/art/pieceArt';
import { THREATENED_PIECE_ART } from '../../assets/art/threatenedPieceArt';
import { BerryPile } from '../../components/board/BerryPile';
import type { Prize } from '../../types/puzzle';
import { useAnimation } from '../../ui/animations';
import { Glyph } from '../../ui/components/Glyph';
import { BANNER_ART_SIZE, BannerCard } from './BannerCard';

interface PrizeCardProps {
  /** Null shows a wrapped gift. */
  prize: Prize | null;
  variant: 'reference' | 'goal';
}

const BERRY_SIZE = 26;

function renderValue(prize: Prize): ReactElement {
  if (prize.kind === 'capture' && prize.netValue > 0) {
    return <BerryPile count={prize.netValue} berrySize={BERRY_SIZE} />;
  }
  const Art = prize.kind === 'mate' ? StarArt : BIG_IDEA_ART.exchangeValue;
  return <Art width={BANNER_ART_SIZE} height={BANNER_ART_SIZE} />;
}

export function PrizeCard({ prize, variant }: PrizeCardProps): ReactElement {
  const { t } = useTranslation();
  const scaleIn = useAnimation('scaleIn');
  if (!prize) {
    return (
      <BannerCard variant={variant} label={t('miniGames.hiddenPrize')}>
        <GiftArt width={BANNER_ART_SIZE} height={BANNER_ART_SIZE} />
        <Glyph name='question' size={28} color='onAccent' />
      </BannerCard>
    );
  }
  const PieceArt = prize.kind === 'mate' ? THREATENED_PIECE_ART.b.k : PIECE_ART.b[prize.piece];
  const label = t(variant === 'goal' ? 'miniGames.wonPrize' : 'miniGames.baselinePrize', {
    prize:
      prize.kind === 'mate'
        ? t('miniGames.checkmate')
        : t('board.berries', { count: prize.netValue }),
  });
  return (
    <BannerCard variant={variant} label={label}>
      <PieceArt width={BANNER_ART_SIZE} height={BANNER_ART_SIZE} />
      <Animated.View style={scaleIn}>{renderValue(prize)}</Animated.View>
    </BannerCard>
  );
}
