export function AddressPage() {
  return null; // PENDING
}
