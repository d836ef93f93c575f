export function ProfilePickerScreen(): null {
  return null;
}
