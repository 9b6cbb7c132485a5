/**
 * @typedef {object} SandboxIntentRow
 * @property {string} id
 * @property {string} secret
 * @property {number} amount
 * @property {'requires_payment_method' | 'succeeded' | 'canceled'} status
 * @property {string | null} customer
 * @property {Record<string, string>} metadata
 * @property {string | null} card The test number last tried.
 */

/**
 * @typedef {object} SandboxRefundRow
 * @property {string} id
 * @property {string} intentId
 * @property {number} amount
 * @property {'pending' | 'succeeded' | 'failed'} status
 * @property {Record<string, string>} metadata
 */

/**
 * The stand-in's side of each payment. The store reaches it only through Stripe's API.
 * @typedef {object} SandboxTables
 * @property {SandboxIntentRow} sandboxIntents
 * @property {SandboxRefundRow} sandboxRefunds
 * @property {{ id: string, intentId: string, status: string }} sandboxDisputes
 * @property {{ id: string }} sandboxCustomers
 * @property {{ key: string, request: string, status: number, body: string, createdAt: string }} sandboxReplies
 */

export {};
