export const HOME_LINES = {};
