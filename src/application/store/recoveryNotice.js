export function createRecoveryNoticeActions(set) {
  return {
    dismissRecoveryNotice: () => set({ recoveryNotice: { isVisible: false } }),
  };
}
