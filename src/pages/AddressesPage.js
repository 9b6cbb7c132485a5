export function AddressesPage() {
  return null; // PENDING
}
