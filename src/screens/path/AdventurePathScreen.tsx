export function AdventurePathScreen(): null {
  return null;
}
