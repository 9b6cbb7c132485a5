export function StaffOrderPage() {
  return null; // PENDING
}
