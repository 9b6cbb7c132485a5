export function ProfilePage() {
  return null; // PENDING
}
