export function AccountPage() {
  return null; // PENDING
}
