export function OrderPage() {
  return null; // PENDING
}
