import { z } from 'zod';
import { PIECE_SYMBOLS } from '../chess/pieces';
import { BIG_IDEA_IDS } from '../types/curriculum';
import {
  DECISIVE_ENDINGS,
  DRAWN_ENDINGS,
  GOOD_THINKING_KINDS,
  SPECIAL_RULES,
  WRONG_TAP_KINDS,
  type LiveGame,
} from '../types/liveGame';
import { stopSchema } from './gameRecordSchema';

const winConditionSchema = z.union([
  z.object({ kind: z.enum(['checkmate', 'promotion']) }),
  z.object({ kind: z.literal('material'), targetValue: z.int(), moveLimit: z.int() }),
]);

const playedMoveSchema = z.object({
  uci: z.string(),
  san: z.string(),
  captured: z.enum(PIECE_SYMBOLS).nullable(),
  introducedRule: z.enum(SPECIAL_RULES).optional(),
  goodThinking: z.enum(GOOD_THINKING_KINDS).optional(),
});

const outcomeSchema = z.union([
  z.object({ result: z.enum(['win', 'loss']), ending: z.enum(DECISIVE_ENDINGS) }),
  z.object({ result: z.literal('draw'), ending: z.enum(DRAWN_ENDINGS) }),
  z.object({ result: z.enum(['loss', 'unfinished']), ending: z.literal('resignation') }),
]);

const turnSchema = z.union([
  z.object({ phase: z.enum(['awaitingMove', 'showingThreat', 'awaitingOpponent']) }),
  z.object({ phase: z.literal('analyzingMove'), pendingMove: z.string() }),
  z.object({
    phase: z.literal('awaitingThreatTap'),
    lastWrongTap: z.enum(WRONG_TAP_KINDS).nullable(),
    wrongTapCount: z.int(),
  }),
  z.object({ phase: z.literal('finished'), outcome: outcomeSchema }),
]);

export const liveGameSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  nodeId: z.string().nullable(),
  startFen: z.string(),
  winCondition: winConditionSchema,
  engineLevel: z.int(),
  bigIdeaId: z.enum(BIG_IDEA_IDS),
  explainedRules: z.array(z.enum(SPECIAL_RULES)),
  fen: z.string(),
  moves: z.array(playedMoveSchema),
  stops: z.array(stopSchema),
  turn: turnSchema,
  updatedAt: z.string(),
}) satisfies z.ZodType<LiveGame>;
