/** All that a prompt says about one move. No part of it is text from a client. */
export interface MoveSummary {
  /** Short sentences addressed to the child, most important first. */
  facts: string[];
  bigIdeaTitle: string;
}

/** Both methods reject with a RequestError when the model gives no usable reply in time. */
export interface LanguageModel {
  writeCoachLine: (bestMove: MoveSummary) => Promise<string>;
  /** Returns distinct indexes into `mistakes`, most instructive first. */
  rankMistakes: (mistakes: readonly MoveSummary[]) => Promise<number[]>;
}
