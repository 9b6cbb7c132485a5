export function ReportsPage() {
  return null; // PENDING
}
