export function WishlistPage() {
  return null; // PENDING
}
