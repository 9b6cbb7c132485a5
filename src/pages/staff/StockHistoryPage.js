export function StockHistoryPage() {
  return null; // PENDING
}
