import { getPositionStatus, listLegalMoves } from '../chess/rules';
import { LAND_NUMBERS } from '../types/adventure';
import { getGameSetup } from './gameSetups';
import { LANDS } from './lands';
import { getPathNode, PATH_NODES } from './path';

test.each([
  [18, 'lesson'],
  [15, 'mini'],
  [7, 'game'],
])('has %i nodes of kind %s', (expectedCount, kind) => {
  expect(PATH_NODES.filter((node) => node.kind === kind)).toHaveLength(expectedCount);
});

test.each(LAND_NUMBERS)('has one node for each position on the picture of land %i', (land) => {
  expect(PATH_NODES.filter((node) => node.land === land)).toHaveLength(
    LANDS[land].nodeCenters.length,
  );
});

test('puts a reward on the last node of each land', () => {
  const nodeIds = PATH_NODES.filter((node) => node.unlockRewardId).map((node) => node.id);

  expect(nodeIds).toEqual(['1-8', '2-8', '3-8', '4-8', '5-8']);
});

test.each(PATH_NODES.filter((node) => node.kind === 'game'))(
  'starts game $id without an immediate capture or mate',
  ({ refId }) => {
    const moves = listLegalMoves(getGameSetup(refId).startFen);

    const decisiveMoves = moves.filter(
      (move) => move.captured || getPositionStatus(move.fenAfter) === 'checkmate',
    );

    expect(decisiveMoves).toEqual([]);
  },
);

test('rejects an unknown node id', () => {
  expect(() => getPathNode('6-1')).toThrow('id must name a path node, received 6-1');
});
