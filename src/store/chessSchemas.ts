import { SQUARES } from 'chess.js';
import { z } from 'zod';

export const squareSchema = z.enum(SQUARES);

export const squarePairSchema = z.object({ from: squareSchema, to: squareSchema });

export const colorSchema = z.enum(['w', 'b']);
