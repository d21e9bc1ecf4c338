export function createOnboardingActions(set) {
  return {
    completeOnboarding: () => set({ onboarding: { isComplete: true } }),
  };
}
