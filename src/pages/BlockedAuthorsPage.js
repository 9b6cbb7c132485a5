export function BlockedAuthorsPage() {
  return null; // PENDING
}
