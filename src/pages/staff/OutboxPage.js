export function OutboxPage() {
  return null; // PENDING
}
