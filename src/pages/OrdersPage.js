export function OrdersPage() {
  return null; // PENDING
}
