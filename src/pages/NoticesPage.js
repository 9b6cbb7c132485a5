export function NoticesPage() {
  return null; // PENDING
}
