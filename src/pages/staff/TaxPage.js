export function TaxPage() {
  return null; // PENDING
}
