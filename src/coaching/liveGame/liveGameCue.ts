import { hasBareKing } from '../../chess/kingRegion';
import { findCheckedKing } from '../../chess/rules';
import { getOpponentId } from '../../curriculum/opponents';
import { pickLineVariant, type SpeechLineId } from '../../curriculum/speechLines';
import type { CoachPose } from '../../types/coach';
import type { Stop } from '../../types/game';
import type { GameOutcome, LiveGame, WrongTap } from '../../types/liveGame';
import { getHintLineId, getQuestionLineId, getRetryLineId } from './stopLineIds';
import { findOpenStop } from './stopPosition';

interface LiveGameCue {
  lines: SpeechLineId[];
  /** What the speaker button repeats; `lines` by default. */
  promptLines?: SpeechLineId[];
  pose?: CoachPose;
}

const FIRST_SHORT_STOP_NUMBER = 4;
/** On other turns the coach stays quiet, so that the child can think. */
const PROMPT_INTERVAL_MOVE_COUNT = 3;

const SILENT_CUE: LiveGameCue = { lines: [], promptLines: ['game.opponentTurn'] };

function usesShortLines(game: LiveGame): boolean {
  return game.stops.length >= FIRST_SHORT_STOP_NUMBER;
}

function listRuleLines(game: LiveGame): SpeechLineId[] {
  const rule = game.moves.at(-1)?.introducedRule;
  return rule ? [`game.rule.${rule}`] : [];
}

function getOpeningCue({ engineLevel, winCondition, bigIdeaId }: LiveGame): LiveGameCue {
  const goalLines =
    winCondition.kind === 'checkmate' ? [] : [`game.goal.${winCondition.kind}` as const];
  const promptLines: SpeechLineId[] = [...goalLines, 'game.firstMove'];
  return {
    lines: [
      `game.opponent.${getOpponentId(engineLevel)}`,
      'game.bigIdeaIntro',
      `bigIdea.${bigIdeaId}`,
      ...promptLines,
    ],
    promptLines,
  };
}

function getRetryCue(game: LiveGame, stop: Stop): LiveGameCue {
  const promptLines = [getRetryLineId(stop)];
  const repeatsBigIdea = stop.bigIdeaId === game.bigIdeaId && !usesShortLines(game);
  return {
    lines: repeatsBigIdea ? [`bigIdea.${stop.bigIdeaId}`, ...promptLines] : promptLines,
    promptLines,
  };
}

function getChildTurnCue(game: LiveGame): LiveGameCue {
  const moveCount = game.moves.length / 2;
  const ruleLines = listRuleLines(game);
  if (findCheckedKing(game.fen)) {
    return { lines: [...ruleLines, 'game.inCheck'], promptLines: ['game.inCheck'] };
  }
  const isKingBare = hasBareKing(game.fen, 'b');
  const hasJustBaredKing = isKingBare && Boolean(game.moves.at(-2)?.captured);
  const prompt = isKingBare ? 'game.shrinkBox' : pickLineVariant('game.yourTurn', moveCount);
  const isPromptDue = hasJustBaredKing || moveCount % PROMPT_INTERVAL_MOVE_COUNT === 1;
  return { lines: isPromptDue ? [...ruleLines, prompt] : ruleLines, promptLines: [prompt] };
}

function getQuestionCue(game: LiveGame, stop: Stop, lastWrongTap: WrongTap | null): LiveGameCue {
  const promptLines = [getQuestionLineId(stop, usesShortLines(game))];
  return {
    lines: lastWrongTap ? [getHintLineId(stop, lastWrongTap)] : promptLines,
    promptLines,
    pose: 'stop',
  };
}

function listPraiseLines({ moves, stops }: LiveGame): SpeechLineId[] {
  const lastStop = stops.at(-1);
  if (lastStop?.ply === moves.length && lastStop.childSolved) {
    return [pickLineVariant('stop.solved', stops.length - 1)];
  }
  const goodThinking = moves.at(-1)?.goodThinking;
  return goodThinking
    ? [pickLineVariant(`game.praise.${goodThinking}`, Math.floor(moves.length / 2))]
    : [];
}

function getOpponentTurnCue(game: LiveGame): LiveGameCue {
  const lines = [...listRuleLines(game), ...listPraiseLines(game)];
  return lines.length > 0 ? { lines, pose: 'cheering' } : SILENT_CUE;
}

function getEndingLineId(outcome: GameOutcome): SpeechLineId {
  return outcome.result === 'draw' || outcome.ending === 'resignation'
    ? `game.end.${outcome.ending}`
    : `game.end.${outcome.ending}.${outcome.result}`;
}

/** Derives what the coach says from the game alone, so that no line is ever stored. */
export function getLiveGameCue(game: LiveGame): LiveGameCue {
  const { turn, stops } = game;
  switch (turn.phase) {
    case 'awaitingMove': {
      const openStop = findOpenStop(game);
      if (openStop) {
        return getRetryCue(game, openStop);
      }
      return game.moves.length === 0 ? getOpeningCue(game) : getChildTurnCue(game);
    }
    case 'analyzingMove':
      return SILENT_CUE;
    case 'awaitingThreatTap':
      return getQuestionCue(game, stops[stops.length - 1], turn.lastWrongTap);
    case 'showingThreat':
      return {
        lines: [
          pickLineVariant(
            usesShortLines(game) ? 'stop.found.short' : 'stop.found',
            stops.length - 1,
          ),
        ],
        pose: 'encouraging',
      };
    case 'awaitingOpponent':
      return getOpponentTurnCue(game);
    case 'finished':
      return {
        lines: [getEndingLineId(turn.outcome), ...listRuleLines(game)],
        pose: turn.outcome.result === 'win' ? 'cheering' : 'encouraging',
      };
  }
}
