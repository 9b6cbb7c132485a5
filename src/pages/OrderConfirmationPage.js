export function OrderConfirmationPage() {
  return null; // PENDING
}
