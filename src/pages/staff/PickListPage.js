export function PickListPage() {
  return null; // PENDING
}
