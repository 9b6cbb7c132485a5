export function OrderBoardPage() {
  return null; // PENDING
}
