export function SignInForm() {
  return null; // PENDING
}
