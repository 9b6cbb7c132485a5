export function ProductPage() {
  return null; // PENDING
}
