export function ParentHubScreen(): null {
  return null;
}
