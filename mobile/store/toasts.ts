import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

function show(toast: ToastShowParams & { text1: string }) {
  Toast.show(toast);
  // A phone's screen reader, unlike a browser's, says nothing of an alert that appears.
  AccessibilityInfo.announceForAccessibility(toast.text1);
}

export const reasonOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

export const showProblem = (reason: string) => show({ type: 'problem', text1: reason, visibilityTime: 7000 });

/** Tells of something that the user did not just do, so it stays longer and offers to open it. */
export const showNotice = (message: string, open: () => unknown) =>
  show({ type: 'done', text1: message, visibilityTime: 15_000, props: { open } });

/** Confirms what was done, with Undo where `undo` is given. */
export const showDone = (message: string, undo?: () => unknown) =>
  show({ type: 'done', text1: message, visibilityTime: undo ? 7000 : 3000, props: { undo } });
