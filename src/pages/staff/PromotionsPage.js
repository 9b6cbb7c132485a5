export function PromotionsPage() {
  return null; // PENDING
}
