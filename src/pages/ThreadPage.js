export function ThreadPage() {
  return null; // PENDING
}
