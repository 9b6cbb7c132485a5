export function PromotionEditorPage() {
  return null; // PENDING
}
