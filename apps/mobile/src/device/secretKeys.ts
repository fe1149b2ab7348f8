/** What secure storage holds. In a browser these share localStorage with the rest, and must outlive its deletion. */
export const SECRET_KEYS = { installId: 'install-id', sandboxPurchase: 'sandbox-purchase' } as const;
