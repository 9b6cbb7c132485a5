export function ProductListPage() {
  return null; // PENDING
}
