export function ScanScoresheetScreen(): null {
  return null;
}
