export function DeleteAccountPage() {
  return null; // PENDING
}
