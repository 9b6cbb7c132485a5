export function ShopByColorPage() {
  return null; // PENDING
}
