export function MiniGameScreen(): null {
  return null;
}
