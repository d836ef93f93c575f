export const ADVENTURE_LINES = {};
