export function StaffLogPage() {
  return null; // PENDING
}
