export function TeamPage() {
  return null; // PENDING
}
