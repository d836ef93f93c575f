export const STOP_LINES = {};
