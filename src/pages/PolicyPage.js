export function PolicyPage() {
  return null; // PENDING
}
