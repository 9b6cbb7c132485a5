export function CollectionsPage() {
  return null; // PENDING
}
