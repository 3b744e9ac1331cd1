export interface Keyboard {
  /**
   * Runs `action` when the letter `key` is pressed alone, unless the user is typing or a dialog is open.
   * Returns a function that removes the shortcut.
   */
  addShortcut: (key: string, action: () => void) => () => void;
}
