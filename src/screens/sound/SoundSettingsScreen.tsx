export function SoundSettingsScreen(): null {
  return null;
}
