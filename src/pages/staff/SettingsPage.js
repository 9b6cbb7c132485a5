export function SettingsPage() {
  return null; // PENDING
}
