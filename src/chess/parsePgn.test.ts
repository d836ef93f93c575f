import * as fc from 'fast-check';
import { readPgnFixture } from '../../dev/testing/readPgnFixture';
import { parsePgnGame, splitPgnGames } from './parsePgn';
import cases from './pgn/fixtures/cases.json';

const ITALIAN_MOVES = ['e4', 'e5', 'Nf3', 'Nc6', 'Bc4', 'Bc5', 'O-O'];
const ITALIAN = '1. e4 e5 2. Nf3 Nc6 3. Bc4 Bc5 4. O-O';
const BEFORE_PROMOTION = '1. e4 d5 2. exd5 c6 3. dxc6 Nf6 4. cxb7 Nbd7';
const BEFORE_RECAPTURE = '1. d4 e6 2. Nc3 Bb4 3. Bd2 Bxc3';

test.each(cases)('$file: $description', ({ file, expected }) => {
  const expectedResults = expected.games?.map((moves) => ({ status: 'ok', moves })) ?? [expected];

  const results = splitPgnGames(readPgnFixture(file)).map(parsePgnGame);

  expect(results).toMatchObject(expectedResults);
});

test.each([
  ['no move numbers', 'e4 e5 Nf3 Nc6 Bc4 Bc5 O-O'],
  ['coordinate notation', 'e2e4 e7e5 g1f3 b8c6 f1c4 f8c5 e1g1'],
  ['upper case', ITALIAN.toUpperCase()],
  ['automatic capitals', '1. E4 e5 2. Nf3 nc6 3. Bc4 bc5 4. O-o'],
  ['commas', '1. e4, e5, 2. Nf3, Nc6, 3. Bc4, Bc5, 4. O-O.'],
  ['semicolons as separators', '1. e4 e5; 2. Nf3 Nc6; 3. Bc4 Bc5; 4. O-O'],
  ['spreadsheet rows', 'Move;White;Black\n1;e4;e5\n2;Nf3;Nc6\n3;Bc4;Bc5\n4;0-0;\n5;;'],
  ['parentheses after move numbers', '1) e4 e5 2) Nf3 Nc6 3) Bc4 Bc5 4) OO'],
  ['zeros directly after a move number', '1.e4 e5 2.Nf3 Nc6 3.Bc4 Bc5 4.0-0 0-1'],
  ['spaced Black move numbers', '1. e4 1. ... e5 2. Nf3 2 ... Nc6 3. Bc4 Bc5 4. O-O'],
  ['a number before every ply', '1. e4 1. e5 2. Nf3 2. Nc6 3. Bc4 3. Bc5 4. O-O'],
  ['clock times', '1. e4 0:59 e5 1:00 2. Nf3 2.1s Nc6 (0:03) 3. Bc4 +0.25 Bc5 4. O-O'],
  ['carriage returns', `[Event "A"]\r\r; 1. d4 d5 2. c4\r${ITALIAN}`],
  ['rest-of-line comments', '1. e4 e5 ; 2. f4 (sharp\n2. Nf3 Nc6\n%3. d4\n3. Bc4 Bc5 4. O-O'],
  ['brackets in comments', '1. e4 {:( { 1-0} e5 (1... c5 {:)}) 2. Nf3 Nc6 3. Bc4 Bc5 4. O-O'],
  ['a tag in a comment', `[Event "A"]\n{see\n[Event "B"]\n1. d4 d5 2. c4} ${ITALIAN}`],
  ['a variation on move 1', '1. e4 (\n1. d4 d5 2. c4) e5 2. Nf3 Nc6 3. Bc4 Bc5 4. O-O'],
  ['quotes and brackets in a tag', `[Event "The "Rooks" {U8} [1. d4]"] [Site “Hall”] ${ITALIAN}`],
  ['undecodable dashes and spaces', '1.\uFFFDe4 e5 2. Nf3 2\uFFFDNc6 3. Bc4 Bc5 4. O\uFFFDO'],
  ['an introduction on the same line', `She won 1-0 in the U8 on 14/03 with ${ITALIAN}`],
  ['an introduction that quotes moves', `He likes 1. d4 d5 2. c4 :( but:\n${ITALIAN}`],
  ['a closing sentence that names a square', `${ITALIAN}\nShe asks if h6 was good.`],
  ['a closing sentence that starts with a square', `${ITALIAN}\n\nh6 was her plan.`],
  ['a closing sentence that quotes moves', `${ITALIAN}\nWas 2. f4 exf4 3. Nf3 better?`],
  ['a mail signature', `${ITALIAN}\n\n-- \nBen`],
  ['remarks between moves', '1. e4 e5 2. Nf3 good move Nc6 3. Bc4 Bc5 then\n4. O-O'],
])('reads a game with %s', (_description, text) => {
  const results = splitPgnGames(text).map(parsePgnGame);

  expect(results).toMatchObject([{ status: 'ok', moves: ITALIAN_MOVES }]);
});

test.each([
  ['a missing Black move', '1. e4 e5 2. Nf3 3. d5', 4],
  ['a missing White move', '1. e4 e6 2... e5', 3],
  ['a missing row', '1. e4 e5 3. Bc4 Bc5', 3],
  ['a missing start', '12. Nf3 Nf6 13. g3', 1],
  ['an ambiguous knight', '1. d4 d5 2. Nf3 Nf6 3. Nd2', 5],
  ['a promotion without a piece', `${BEFORE_PROMOTION} 5. b7a8`, 9],
  ['a capture of nothing', '1. e4 e5 2. Nxf3', 3],
  ['a pawn advance that only a capture could make', '1. e4 d5 2. d5', 3],
  ['a mistyped last move', '1. e4 e5 2. Nf3 Nc9 1-0', 4],
  ['a last move without a rank', '1. e4 e5 2. Nf3 Nc', 4],
  ['a word in place of a move', '1. e4 e5 2. Nf3 unreadable 3. Bc4 Bc5', 4],
  ['German piece letters', '1. e4 e5 2. Sf3 Sc6', 3],
  ['an unclosed comment', '1. e4 e5 {good 2. Nf3 Nc6', 3],
  ['an unclosed variation', '1. e4 e5 (1... c5 2. Nf3 Nc6', 3],
  ['a lower-case pawn or bishop capture', `${BEFORE_RECAPTURE} 4. bxc3`.toLowerCase(), 7],
])('rejects %s at its ply', (_description, text, ply) => {
  expect(parsePgnGame(text)).toMatchObject({ status: 'rejected', reason: 'illegalMove', ply });
});

test.each(['bxc3', 'Bxc3'])('trusts the letter case of %s in standard notation', (san) => {
  const game = parsePgnGame(`${BEFORE_RECAPTURE} 4. ${san}`);

  expect(game).toHaveProperty('moves.6', san);
});

test.each(['bxa8=R', 'bxa8(R)', 'ba8/R', 'b7a8r', 'b7xa8 = R'])(
  'reads the promotion %s',
  (text) => {
    const game = parsePgnGame(`${BEFORE_PROMOTION} 5. ${text} Nb6`);

    expect(game).toHaveProperty('moves.8', 'bxa8=R');
  },
);

test.each([
  ['the movetext', `${ITALIAN} ½–½`, '1/2-1/2'],
  ['the tag', `[Result "0-1"] ${ITALIAN}`, '0-1'],
  ['a checkmate', '1. f3 e5 2. g4 Qh4', '0-1'],
])('takes the result from %s', (_source, text, result) => {
  expect(parsePgnGame(text)).toMatchObject({ result });
});

test.each([
  ['results and no tags', `${ITALIAN} 1-0 ${ITALIAN} 0-1`],
  ['titles and no results', `Game 1: ${ITALIAN}\nGame 2: ${ITALIAN}`],
  ['no line break between them', `[Event "A"] ${ITALIAN} 1-0[Event "B"] ${ITALIAN}`],
  ['a byte order mark before each', `\uFEFF[Event "A"]\n${ITALIAN}\n`.repeat(2)],
])('splits two games with %s', (_description, text) => {
  const results = splitPgnGames(text).map(parsePgnGame);

  expect(results).toMatchObject([{ moves: ITALIAN_MOVES }, { moves: ITALIAN_MOVES }]);
});

test('keeps the tags of a game without moves out of the next game', () => {
  const text = `[Event "A"]\n[Variant "Atomic"]\n\n[Event "B"]\n\n${ITALIAN}`;

  const results = splitPgnGames(text).map(parsePgnGame);

  expect(results).toMatchObject([{ reason: 'variant' }, { moves: ITALIAN_MOVES }]);
});

test('reads variations nested 100,000 deep', () => {
  const text = `1. e4 ${'(1. d4 '.repeat(100_000)}${')'.repeat(100_000)} e5`;

  expect(parsePgnGame(text)).toMatchObject({ moves: ['e4', 'e5'] });
});

test('returns a result for any text', () => {
  const fragments = cases.flatMap(({ file }) => readPgnFixture(file).split(/\b/));
  const fragment = fc.oneof(fc.constantFrom(...new Set(fragments)), fc.string({ unit: 'binary' }));
  const prefix = fc.constantFrom('', '1. ', `${BEFORE_PROMOTION} 5. `);

  const property = fc.property(prefix, fc.array(fragment, { maxLength: 40 }), (start, parts) => {
    for (const gameText of splitPgnGames(start + parts.join(''))) {
      expect(['ok', 'rejected']).toContain(parsePgnGame(gameText).status);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
