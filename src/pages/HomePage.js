export function HomePage() {
  return null; // PENDING
}
