export const MINI_GAME_LINES = {};
