import type { Keyboard } from './types';

function isShortcutEvent({ target, repeat, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const isTyping = target instanceof Element && target.matches('input, textarea, select');
  const isDialogOpen = document.querySelector('[aria-modal="true"]') !== null;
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
};
