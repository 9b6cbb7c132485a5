export function ModerationPage() {
  return null; // PENDING
}
