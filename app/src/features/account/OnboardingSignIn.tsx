export function OnboardingSignIn() {
  return null;
}
