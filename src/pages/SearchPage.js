export function SearchPage() {
  return null; // PENDING
}
