export function LiveGameScreen(): null {
  return null;
}
