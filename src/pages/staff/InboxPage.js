export function InboxPage() {
  return null; // PENDING
}
