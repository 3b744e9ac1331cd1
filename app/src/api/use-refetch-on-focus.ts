import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** A screen stays mounted beneath others, so it would otherwise return to the front with old data. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
