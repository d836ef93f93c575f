export function GameHistoryScreen(): null {
  return null;
}
