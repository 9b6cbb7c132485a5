export function ReviewsPage() {
  return null; // PENDING
}
