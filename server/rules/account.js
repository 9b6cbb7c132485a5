import { check, text } from './fields.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

/** @param {string} email */
export const foldEmail = (email) => email.trim().toLowerCase();

export const emailRule = text('Email', {
  max: 254,
  // Leaves out what a mail library would read as a second address or a display name.
  pattern: /^[^\s@,;:<>()"\\[\]]+@[^\s@,;:<>()"\\[\].]+(\.[^\s@,;:<>()"\\[\].]+)+$/,
  hint: 'Enter an email address, like name@example.com.',
});

/** Spaces count in a password, so it is not trimmed. */
export const newPasswordRule = check((/** @type {string | undefined} */ password = '') => {
  const { length } = [...password];
  if (length < MIN_PASSWORD_LENGTH) return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  return length > MAX_PASSWORD_LENGTH && `Use at most ${MAX_PASSWORD_LENGTH} characters.`;
});

export const passwordRule = check((password) => !password && 'Enter your password.');
export const displayNameRule = text('Your name', { max: 60 });

export const signUpRules = {
  displayName: displayNameRule,
  email: emailRule,
  password: newPasswordRule,
};
export const signInRules = { email: emailRule, password: passwordRule };

export const CODE_LENGTH = 8;
export const codeRule = text('The code', {
  max: 20,
  pattern: new RegExp(`^\\d{${CODE_LENGTH}}$`),
  hint: `Enter the ${CODE_LENGTH} digits from the email.`,
});

export const resetRules = { email: emailRule, code: codeRule, password: newPasswordRule };
export const joinStaffRules = { ...signUpRules, code: codeRule };
export const passwordChangeRules = { currentPassword: passwordRule, password: newPasswordRule };
export const emailCodeRules = { email: emailRule, password: passwordRule };
export const emailChangeRules = { email: emailRule, code: codeRule };
export const deletionRules = { password: passwordRule };
