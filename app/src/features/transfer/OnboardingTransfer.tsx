export function OnboardingTransfer() {
  return null;
}
