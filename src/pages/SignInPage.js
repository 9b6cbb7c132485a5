export function SignInPage() {
  return null; // PENDING
}
