import { PATH_NODES } from '../../curriculum/path';
import { calculateOverlapArea, getCoachBounds, getNodeBounds } from './pathLayout';

test.each(PATH_NODES)('keeps the coach at node $id clear of every other node', (node) => {
  const coachBounds = getCoachBounds(node);

  const coveredNodes = PATH_NODES.filter(
    (other) => other !== node && calculateOverlapArea(coachBounds, getNodeBounds(other)) > 0,
  );

  expect(coveredNodes).toEqual([]);
});
