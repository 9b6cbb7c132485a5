export function ReceiveStockPage() {
  return null; // PENDING
}
