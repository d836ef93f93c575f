export function MiniGamesScreen(): null {
  return null;
}
