export function DashboardPage() {
  return null; // PENDING
}
