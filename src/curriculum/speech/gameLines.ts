export const GAME_LINES = {};
