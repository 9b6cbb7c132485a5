export function StashPage() {
  return null; // PENDING
}
