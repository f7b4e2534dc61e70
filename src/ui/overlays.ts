import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Action } from './Notice';

interface Question<Choice extends string> {
  title: string;
  message?: string;
  /** The first is the main one. Cancel is added. */
  choices: readonly { label: string; value: Choice; danger?: boolean }[];
  cancelLabel?: string;
}

interface Overlays {
  /** The open sheets, bottom first. The rest is drawn in the top one, since a phone shows nothing above it. */
  sheets: string[];
  question: (Question<string> & { answer: (value: string | null) => void }) | null;
  toast: { message: string; action?: Action } | null;
  banner: string | null;
}

export const useOverlays = create<Overlays>(() => ({
  sheets: [],
  question: null,
  toast: null,
  banner: null,
}));

const TOAST_MS = 5000;
let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(toastTimer);
  useOverlays.setState({ toast: null });
}

/** For five seconds, in the strip from 88 to 136 points above the bottom edge: clear of the main buttons. */
export function showToast(message: string, action?: Action): void {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, TOAST_MS);
  useOverlays.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** An error that stays until it is dismissed, or cleared with null. */
export function showBanner(banner: string | null): void {
  useOverlays.setState({ banner });
}

/** Resolves to the value chosen, or null on Cancel. */
export function choose<Choice extends string>(question: Question<Choice>): Promise<Choice | null> {
  useOverlays.getState().question?.answer(null);
  return new Promise((resolve) => {
    const answer = (value: string | null): void => {
      useOverlays.setState({ question: null });
      resolve(value as Choice | null);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export async function confirm({
  label,
  danger,
  ...question
}: Omit<Question<string>, 'choices'> & { label: string; danger?: boolean }): Promise<boolean> {
  return (await choose({ ...question, choices: [{ label, danger, value: 'yes' }] })) !== null;
}

export function confirmDelete(what: string, message?: string): Promise<boolean> {
  return confirm({ title: `Delete ${what}?`, message, label: 'Delete', danger: true });
}

/** Typed text is never lost without this question. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    label: 'Discard',
    danger: true,
    cancelLabel: 'Keep editing',
  });
}
