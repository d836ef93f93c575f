/** The app abandons a request after this time, so every route must answer sooner. */
export const REQUEST_TIMEOUT_MS = 8000;
