export function FailedJobsPage() {
  return null; // PENDING
}
