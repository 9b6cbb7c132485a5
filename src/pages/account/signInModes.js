import {
  emailRule,
  joinStaffRules,
  resetRules,
  signInRules,
  signUpRules,
} from '../../../server/rules/account.js';

/** @typedef {'sign-in' | 'sign-up' | 'forgot' | 'reset' | 'join-staff'} ModeName */

/**
 * @typedef {object} Mode
 * @property {string} title
 * @property {string} text
 * @property {string} action
 * @property {import('../../state/account').AuthCall} call
 * @property {import('../../../server/rules/fields.js').Constraints} rules Also name its fields.
 * @property {ModeName} [next] Where it leads instead of signing in.
 * @property {[label: string, mode: ModeName][]} links The main way out, then a rarer one.
 */

/** @type {Record<ModeName, Mode>} */
export const MODES = {
  'sign-in': {
    title: 'Welcome back',
    text: 'Sign in to check out and see your orders.',
    action: 'Sign in',
    call: 'signin',
    rules: signInRules,
    links: [
      ['Create an account', 'sign-up'],
      ['Forgot password?', 'forgot'],
    ],
  },
  'sign-up': {
    title: 'Pull up a chair',
    text: 'An account keeps your cart, wishlist and orders on every device.',
    action: 'Create account',
    call: 'signup',
    rules: signUpRules,
    links: [
      ['I have an account', 'sign-in'],
      ['I have a staff code', 'join-staff'],
    ],
  },
  forgot: {
    title: 'Forgot your password?',
    text: "Give us your account's email, and we'll send a code to set a new one.",
    action: 'Send code',
    call: 'reset/code',
    rules: { email: emailRule },
    next: 'reset',
    links: [
      ['Back to sign-in', 'sign-in'],
      ['I have a code', 'reset'],
    ],
  },
  reset: {
    title: 'Check your email',
    text: 'If this address has an account, a code is on its way. It works for 30 minutes.',
    action: 'Set new password',
    call: 'reset',
    rules: resetRules,
    links: [
      ['Back to sign-in', 'sign-in'],
      ['Send a new code', 'forgot'],
    ],
  },
  'join-staff': {
    title: 'Join the staff',
    text: 'Enter the code from your invitation, and choose a new password.',
    action: 'Accept invitation',
    call: 'join-staff',
    rules: joinStaffRules,
    links: [['Back to sign-in', 'sign-in']],
  },
};
