export interface Keyboard {
  /**
   * Runs `action` when the letter `key` is pressed alone, unless the user is typing or a dialog is open.
   * Returns a function that removes the shortcut.
   */
  addShortcut: (key: string, action: () => void) => () => void;
  /**
   * Moves the focus into the view whose `id` is `dialogId`, and runs `onEscape` on Escape while it is the topmost
   * dialog. Returns a function that stops listening and restores the focus.
   */
  focusDialog: (dialogId: string, onEscape: () => void) => () => void;
}
