export function ImportPage() {
  return null; // PENDING
}
