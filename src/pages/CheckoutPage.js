export function CheckoutPage() {
  return null; // PENDING
}
