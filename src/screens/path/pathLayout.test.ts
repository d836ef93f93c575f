import { PATH_NODES } from '../../curriculum/path';
import { getCoachBounds, getNodeBounds, hasOverlap } from './pathLayout';

test.each(PATH_NODES)('keeps the coach at node $id clear of every other node', (node) => {
  const coachBounds = getCoachBounds(node);

  const coveredNodes = PATH_NODES.filter(
    (other) => other !== node && hasOverlap(coachBounds, getNodeBounds(other)),
  );

  expect(coveredNodes).toEqual([]);
});
