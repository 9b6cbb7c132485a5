export function WriteReviewPage() {
  return null; // PENDING
}
