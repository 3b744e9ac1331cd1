import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from './confirm';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: "What you've entered here will be lost.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before Back discards a form's changes. Leave a saved form with `StackActions.replace`, which is not asked about. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    const onConfirm = (): void => navigation.dispatch(action);
    if (action.type === 'REPLACE') onConfirm();
    else confirm({ ...DISCARD_CONFIRMATION, onConfirm });
  });
}
