export function CollectionPage() {
  return null; // PENDING
}
