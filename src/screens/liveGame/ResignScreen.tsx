export function ResignScreen(): null {
  return null;
}
