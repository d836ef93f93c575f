export function GameOverScreen(): null {
  return null;
}
