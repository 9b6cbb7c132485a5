export function SynonymsPage() {
  return null; // PENDING
}
