export function ContactPage() {
  return null; // PENDING
}
