import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { BIG_IDEA_ART } from '../../assets/art/bigIdeaArt';
import GiftArt from '../../assets/art/icons/reward.svg';
import StarArt from '../../assets/art/icons/star-filled.svg';
import { PIECE_ART } from '../../assets/art/pieceArt';
import { THREATENED_PIECE_ART } from '../../assets/art/threatenedPieceArt';
import { MaterialValueIcons } from '../../components/board/MaterialValueIcons';
import type { MoveGain } from '../../types/puzzle';
import { useAnimation } from '../../ui/animations';
import { Glyph } from '../../ui/components/Glyph';
import { BANNER_ART_SIZE, BannerCard } from './BannerCard';

interface GainCardProps {
  /** Null shows a wrapped gift. */
  gain: MoveGain | null;
  variant: 'reference' | 'goal';
}

const VALUE_ICON_SIZE = 26;

function renderValue(gain: MoveGain): ReactElement {
  if (gain.kind === 'capture' && gain.netValue > 0) {
    return <MaterialValueIcons count={gain.netValue} iconSize={VALUE_ICON_SIZE} />;
  }
  const Art = gain.kind === 'mate' ? StarArt : BIG_IDEA_ART.exchangeValue;
  return <Art width={BANNER_ART_SIZE} height={BANNER_ART_SIZE} />;
}

export function GainCard({ gain, variant }: GainCardProps): ReactElement {
  const { t } = useTranslation();
  const scaleIn = useAnimation('scaleIn');
  if (!gain) {
    return (
      <BannerCard variant={variant} label={t('miniGames.hiddenPrize')}>
        <GiftArt width={BANNER_ART_SIZE} height={BANNER_ART_SIZE} />
        <Glyph name='question' size={28} color='onAccent' />
      </BannerCard>
    );
  }
  const PieceArt = gain.kind === 'mate' ? THREATENED_PIECE_ART.b.k : PIECE_ART.b[gain.piece];
  const label = t(variant === 'goal' ? 'miniGames.wonPrize' : 'miniGames.baselinePrize', {
    prize:
      gain.kind === 'mate'
        ? t('miniGames.checkmate')
        : t('board.berries', { count: gain.netValue }),
  });
  return (
    <BannerCard variant={variant} label={label}>
      <PieceArt width={BANNER_ART_SIZE} height={BANNER_ART_SIZE} />
      <Animated.View style={scaleIn}>{renderValue(gain)}</Animated.View>
    </BannerCard>
  );
}
