import { DEFAULT_NOW, DEFAULT_PROFILE_ID } from '../../dev/seed/builders';
import { openStore, seedProfile } from '../../dev/seed/seedStorage';
import { createBlockingEngine } from '../../dev/testing/createBlockingEngine';
import { createFakeStoreServices } from '../../dev/testing/createFakeStoreServices';
import { solveLesson } from '../../dev/testing/solveLesson';
import { solveRound } from '../../dev/testing/solvePuzzle';
import { getEarnedStars } from '../coaching/lesson/lessonReducer';
import type { LiveGameEvent } from '../coaching/liveGame/liveGameReducer';
import { PATH_NODES } from '../curriculum/path';
import { chooseOpponentMove } from '../engine/chooseOpponentMove';
import { getCurrentNode } from '../progress/path';
import { createSeededRandom } from '../random/random';
import type { PathNode } from '../types/adventure';
import type { LiveGame } from '../types/liveGame';
import { selectActiveLiveGame } from './activeProfileSelectors';
import { nodeCompleted, selectAdventureProgress } from './adventureSlice';
import type { AppStore } from './createAppStore';
import { applyLiveGameEvent, recordFinishedGames, startLiveGame } from './liveGameThunks';
import { selectActiveProfile } from './profilesSlice';

const CHILD_SEARCH_DEPTH = 3;
const engine = createBlockingEngine();
const random = createSeededRandom(1);
let store: AppStore;

/** The child plays the engine's move, which is passed as safe without an assessment. */
async function getNextGameEvent({ fen, turn, engineLevel }: LiveGame): Promise<LiveGameEvent> {
  if (turn.phase === 'awaitingOpponent') {
    return {
      type: 'opponentMoved',
      fen,
      move: await chooseOpponentMove(engine, { fen, level: engineLevel, random }),
    };
  }
  if (turn.phase === 'analyzingMove') {
    return {
      type: 'moveAssessed',
      fen,
      move: turn.pendingMove,
      risk: null,
      stopId: 'stop-1',
      assessedAt: DEFAULT_NOW.toISOString(),
    };
  }
  const { bestMove } = await engine.searchPosition({ fen, maxDepth: CHILD_SEARCH_DEPTH });
  if (turn.phase !== 'awaitingMove' || bestMove === null) {
    throw new Error(`the child has no move in phase ${turn.phase} of ${fen}`);
  }
  return { type: 'moveAttempted', move: bestMove };
}

async function playGame(nodeId: string) {
  store.dispatch(startLiveGame(nodeId));
  let game = selectActiveLiveGame(store.getState());
  while (game) {
    store.dispatch(applyLiveGameEvent(await getNextGameEvent(game)));
    await store.dispatch(recordFinishedGames());
    game = selectActiveLiveGame(store.getState());
  }
}

async function playNode(node: PathNode) {
  if (node.kind === 'lesson') {
    const stars = getEarnedStars(solveLesson(node.refId)) ?? 0;
    store.dispatch(
      nodeCompleted({
        profileId: DEFAULT_PROFILE_ID,
        nodeId: node.id,
        stars,
        completedAt: DEFAULT_NOW.toISOString(),
      }),
    );
  } else if (node.kind === 'mini') {
    solveRound(store, { kind: 'node', nodeId: node.id });
  } else {
    await playGame(node.id);
  }
}

function getProgress() {
  return selectAdventureProgress(store.getState(), DEFAULT_PROFILE_ID);
}

describe('after playing the current node 40 times', () => {
  beforeAll(async () => {
    store = await openStore(createFakeStoreServices());
    seedProfile()(store);
    const profile = selectActiveProfile(store.getState());
    for (let playCount = 0; playCount < 40; playCount += 1) {
      await playNode(getCurrentNode(profile, getProgress().completedNodes));
    }
  });

  test('every node is done, in path order', () => {
    const completedNodeIds = getProgress().completedNodes.map(({ nodeId }) => nodeId);

    expect(completedNodeIds).toEqual(PATH_NODES.map(({ id }) => id));
  });

  test('the five land rewards are owned', () => {
    const rewardIds = getProgress().ownedRewards.map(({ rewardId }) => rewardId);

    expect(rewardIds).toEqual(
      expect.arrayContaining(['rabbit', 'leaves', 'pirate', 'penguin', 'crown']),
    );
  });
});
