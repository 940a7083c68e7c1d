export const createFeedbackSlice = ({ set, get }) => ({
  toastMessages: [],
  dialog: null,
  tapShield: null,

  showToast: (message) => set({ toastMessages: [...new Set([...get().toastMessages, message])] }),
  dismissToast: (message) =>
    set({ toastMessages: get().toastMessages.filter((other) => other !== message) }),

  /**
   * Shows `{ title, message, confirmLabel, cancelLabel, isDestructive }`, and resolves to whether
   * the user confirmed. Without `confirmLabel` it is a notice.
   */
  showDialog: (options) =>
    new Promise((resolve) => {
      get().dismissDialog();
      const closeDialog = (isConfirmed) => {
        set({ dialog: null });
        resolve(isConfirmed);
      };
      set({ dialog: { ...options, closeDialog } });
    }),

  dismissDialog: () => get().dialog?.closeDialog(false),

  /** Briefly absorbs taps near `point`, or on the whole screen if `point` is null. */
  raiseTapShield: (point) => set({ tapShield: { point } }),
  removeTapShield: () => set({ tapShield: null }),
});
