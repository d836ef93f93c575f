import { DOUBTFUL_CONFIDENCE } from '../../../../contract/scan';
import { createCellFrames } from '../../../../dev/scoresheets/createFrames';
import { parseSanMoves } from '../parseSanMoves';
import { decodeGame } from './decodeGame';
import { describeMoves } from './describeMoves';
import { scoreCells } from './scoreCells';

const BEAM_WIDTH = 15;

/** `sheet` lists the cells in playing order, with "_" for an empty one. */
function decodeSheet(sheet: string, confirmedSanMoves: string[] = []) {
  const cells = scoreCells(`${sheet} _ _`.split(' ').map((text) => [createCellFrames(text)]));
  const confirmedMoves = parseSanMoves(confirmedSanMoves);
  const moves = describeMoves(decodeGame(cells, confirmedMoves, BEAM_WIDTH), cells, confirmedMoves);
  return { moves, game: moves.map(({ text }) => text).join(' ') };
}

describe('reading', () => {
  test('resolves an unclear character by a later move', () => {
    const { game } = decodeSheet('[bg]3 d5 Bg2 e5');

    expect(game).toBe('g3 d5 Bg2 e5');
  });

  test.each(['ed', 'exd', 'ed5', 'PxP', 'e4xd5'])('reads %s as a pawn capture', (text) => {
    const { game } = decodeSheet(`e4 d5 ${text} Nf6`);

    expect(game).toBe('e4 d5 exd5 Nf6');
  });

  test('ignores a heading, empty rows and a result', () => {
    const { game } = decodeSheet('Bac hce e4 e5 _ _ Nf3 Nc6 Bb5 1-O');

    expect(game).toBe('e4 e5 Nf3 Nc6 Bb5');
  });

  test('reads a row whose columns are swapped', () => {
    const { game } = decodeSheet('e4 e5 Nc6 Nf3 Bb5 a6');

    expect(game).toBe('e4 e5 Nf3 Nc6 Bb5 a6');
  });

  test('inserts an omitted row', () => {
    const { game } = decodeSheet('e4 e5 Bg2 Bg7 Ne2 Ne7 O-O O-O');

    expect(game).toBe('e4 e5 g3 g6 Bg2 Bg7 Ne2 Ne7 O-O O-O');
  });

  test('returns the text of a cell that no legal move fits', () => {
    const { game } = decodeSheet('e4 e5 Nf3 Nc6 Kxh8 Nf6 Nc3 Bb4');

    expect(game).toBe('e4 e5 Nf3 Nc6 Kxh8 Nf6 Nc3 Bb4');
  });

  test('returns the text of an illegal last move', () => {
    const { game } = decodeSheet('e4 e5 Nf3 Rxa1');

    expect(game).toBe('e4 e5 Nf3 Rxa1');
  });
});

describe('confidence', () => {
  test('is high for clear legal moves', () => {
    const { moves } = decodeSheet('e4 e5 Nf3 Nc6');

    expect(moves.filter(({ confidence }) => confidence < DOUBTFUL_CONFIDENCE)).toEqual([]);
  });

  test('is low for a move with two legal readings', () => {
    const { moves } = decodeSheet('e4 e5 [ah]3 Nc6');

    expect(moves[2].confidence).toBeLessThan(DOUBTFUL_CONFIDENCE);
  });

  test('is low for a move that differs from its handwriting', () => {
    const { moves } = decodeSheet('e4 e5 Nf6 Nc6 Nxe5 Nxe5');

    expect(moves[2].confidence).toBeLessThan(DOUBTFUL_CONFIDENCE);
  });

  test('offers the other legal reading as the first alternative', () => {
    const { text, alternatives } = decodeSheet('e4 e5 [ah]3 Nc6').moves[2];

    expect([text, alternatives[0]].sort()).toEqual(['a3', 'h3']);
  });
});

describe('confirmed moves', () => {
  test('change how later cells are read', () => {
    const { game } = decodeSheet('g3 d5 B[bg]2 Nf6', ['b3']);

    expect(game).toBe('b3 d5 Bb2 Nf6');
  });

  test('can include moves that have no cell', () => {
    const { moves } = decodeSheet('e4 e5 Bc4 Bc5 d3 d6', ['e4', 'e5', 'Nf3', 'Nc6']);

    expect(moves.map(({ cellIndex }) => cellIndex)).toEqual([0, 1, null, null, 2, 3, 4, 5]);
  });

  test('can omit written cells', () => {
    const { moves } = decodeSheet('e4 e5 a4 h5 Nf3 Nc6 Bb5 a6', ['e4', 'e5', 'Nf3', 'Nc6']);

    expect(moves.map(({ cellIndex }) => cellIndex)).toEqual([0, 1, 4, 5, 6, 7]);
  });

  test('can continue past the last cell', () => {
    const confirmedMoves = ['e4', 'e5', 'Nf3', 'Nc6', 'Bb5', 'a6'];

    const { game } = decodeSheet('e4 e5', confirmedMoves);

    expect(game).toBe(confirmedMoves.join(' '));
  });
});
