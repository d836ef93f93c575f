import { getGameSetup } from '../../curriculum/gameSetups';
import { getPathNode } from '../../curriculum/path';
import type { LiveGame } from '../../types/liveGame';
import type { ChildProfile } from '../../types/profile';

type GameRules = Pick<LiveGame, 'startFen' | 'winCondition' | 'engineLevel' | 'bigIdeaId'>;

/** A path node brings its own start, goal and Big Idea; without one, the profile decides. */
export function getGameRules(profile: ChildProfile, nodeId: string | null): GameRules {
  const node = nodeId === null ? null : getPathNode(nodeId);
  return {
    engineLevel: profile.level,
    ...getGameSetup(node?.kind === 'game' ? node.refId : 'fullGame'),
    bigIdeaId: node?.bigIdeaId ?? profile.currentBigIdeaId,
  };
}

export function createLiveGame(
  profile: ChildProfile,
  fields: Pick<LiveGame, 'id' | 'nodeId' | 'explainedRules' | 'updatedAt'>,
): LiveGame {
  const rules = getGameRules(profile, fields.nodeId);
  return {
    ...rules,
    ...fields,
    profileId: profile.id,
    fen: rules.startFen,
    moves: [],
    stops: [],
    turn: { phase: 'awaitingMove' },
  };
}
