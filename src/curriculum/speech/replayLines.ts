export const REPLAY_LINES = {};
