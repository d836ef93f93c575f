import type { BigIdeaId } from '../../types/curriculum';
import type { SvgAsset } from '../../types/svgAsset';
import CandidateMoves from './big-ideas/candidateMoves.svg';
import CheckingMoves from './big-ideas/checkingMoves.svg';
import Development from './big-ideas/development.svg';
import DoubleAttack from './big-ideas/doubleAttack.svg';
import ExchangeValue from './big-ideas/exchangeValue.svg';
import HangingPiece from './big-ideas/hangingPiece.svg';
import KingRestriction from './big-ideas/kingRestriction.svg';
import KingSafety from './big-ideas/kingSafety.svg';
import OpponentThreat from './big-ideas/opponentThreat.svg';
import UndefendedCapture from './big-ideas/undefendedCapture.svg';

export const BIG_IDEA_ART: Record<BigIdeaId, SvgAsset> = {
  candidateMoves: CandidateMoves,
  checkingMoves: CheckingMoves,
  development: Development,
  doubleAttack: DoubleAttack,
  exchangeValue: ExchangeValue,
  hangingPiece: HangingPiece,
  kingRestriction: KingRestriction,
  kingSafety: KingSafety,
  opponentThreat: OpponentThreat,
  undefendedCapture: UndefendedCapture,
};
