export function StaffThreadPage() {
  return null; // PENDING
}
