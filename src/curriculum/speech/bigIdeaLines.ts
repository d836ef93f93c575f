/** The wording of a Big Idea never varies. */
export const BIG_IDEA_LINES = {
  'bigIdea.hangingPiece': 'Can they take it?',
  'bigIdea.undefendedCapture': 'Can I take it for free?',
  'bigIdea.opponentThreat': 'What does their move attack?',
  'bigIdea.exchangeValue': 'Is it a fair swap?',
  'bigIdea.checkingMoves': 'Look at every check.',
  'bigIdea.kingRestriction': 'Make the box smaller.',
  'bigIdea.development': 'Bring everyone out to play.',
  'bigIdea.kingSafety': 'Is my king safe?',
  'bigIdea.doubleAttack': 'Can one piece attack two?',
  'bigIdea.candidateMoves': 'Is there something even better?',
};
