import type { Keyboard } from './types';

function findTopmostDialog(): Element | undefined {
  return Array.from(document.querySelectorAll('[aria-modal="true"]')).at(-1);
}

function isShortcutEvent({ target, repeat, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const isTyping = target instanceof Element && target.matches('input, textarea, select');
  const isDialogOpen = findTopmostDialog() !== undefined;
  return !(isTyping || isDialogOpen || repeat || altKey || ctrlKey || metaKey);
}

export const browserKeyboard: Keyboard = {
  addShortcut(key, action) {
    function handleKeyDown(event: KeyboardEvent): void {
      if (!isShortcutEvent(event) || event.key.toUpperCase() !== key) return;
      // Otherwise the letter would be typed into a field that `action` focuses.
      event.preventDefault();
      action();
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  },

  focusDialog(dialogId, onEscape) {
    const dialog = document.getElementById(dialogId);
    const opener = document.activeElement;
    // A field with `autoFocus` keeps the focus.
    if (dialog && !dialog.contains(opener)) {
      dialog.tabIndex = -1;
      dialog.focus();
    }
    function handleKeyUp({ key }: KeyboardEvent): void {
      if (key === 'Escape' && findTopmostDialog() === dialog) onEscape();
    }
    // A `Modal` on top closes on the same event, so the topmost dialog must be read first, in the capture phase.
    document.addEventListener('keyup', handleKeyUp, { capture: true });
    return () => {
      document.removeEventListener('keyup', handleKeyUp, { capture: true });
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  },
};
