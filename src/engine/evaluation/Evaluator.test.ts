import { parseFen } from '../positionFen';
import { Evaluator } from './Evaluator';

function evaluatePlacement(placement: string, color = 'w') {
  return new Evaluator(parseFen(`${placement} ${color} - -`), {}).evaluatePosition();
}

test('scores a position and its mirror image alike', () => {
  const score = evaluatePlacement('5rk1/1b3pp1/pq2p2p/3pQ3/1P1P4/2PB4/P5PP/R4RK1');

  expect(evaluatePlacement('r4rk1/p5pp/2pb4/1p1p4/3Pq3/PQ2P2P/1B3PP1/5RK1', 'b')).toBe(score);
});

test.each([
  ['connected pawns to doubled ones', '4k3/ppp5/8/8/8/1P6/P7/4K3', '4k3/ppp5/8/8/8/P7/P7/4K3'],
  ['a pawn that outruns the king', '8/8/7k/P7/8/8/8/4K3', '8/8/2k5/P7/8/8/8/4K3'],
  ['a bare enemy king in the corner', 'k7/8/2K5/8/8/8/8/7R', '8/8/2K5/8/4k3/8/8/7R'],
])('prefers %s', (_name, betterPlacement, worsePlacement) => {
  expect(evaluatePlacement(betterPlacement)).toBeGreaterThan(evaluatePlacement(worsePlacement));
});
