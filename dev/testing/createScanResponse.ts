import type { ScanResponse } from '../../contract/scan';

/** `movetext` holds one cell per word. A trailing `?` marks a cell as doubtful. */
export function createScanResponse(movetext: string): ScanResponse {
  const cells = movetext.split(' ');
  return {
    moves: cells.map((cell) => cell.replace('?', '')),
    confidence: 0.8,
    moveDetails: cells.map((cell, index) => ({
      confidence: cell.endsWith('?') ? 0.1 : 1,
      alternatives: [],
      rectangle: { x: (index % 2) / 2, y: Math.floor(index / 2) / 200, width: 0.5, height: 0.005 },
    })),
  };
}
