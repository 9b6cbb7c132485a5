export function ProductEditorPage() {
  return null; // PENDING
}
