import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../api/runtime';
import { useConfirm } from './confirm';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: "What you've entered here will be lost.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function useUnloadGuard(hasUnsavedChanges: boolean): void {
  const { guardUnload } = useRuntime().device;
  useEffect(() => (hasUnsavedChanges ? guardUnload() : undefined), [guardUnload, hasUnsavedChanges]);
}

/** Asks before Back or a reload discards a form's changes. Leave a saved form with `StackActions.replace`, which is not asked about. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  useUnloadGuard(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    const onConfirm = (): void => navigation.dispatch(action);
    if (action.type === 'REPLACE') onConfirm();
    else confirm({ ...DISCARD_CONFIRMATION, onConfirm });
  });
}
