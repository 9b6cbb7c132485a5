export function CartPage() {
  return null; // PENDING
}
