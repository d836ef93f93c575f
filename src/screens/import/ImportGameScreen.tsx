export function ImportGameScreen(): null {
  return null;
}
