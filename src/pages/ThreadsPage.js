export function ThreadsPage() {
  return null; // PENDING
}
