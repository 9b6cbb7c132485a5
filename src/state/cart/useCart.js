/** The number on the Cart tab. */
export const useCartCount = () => 0; // PENDING
