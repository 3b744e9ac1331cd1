import { breakEndpoints } from '@lca/contract/breaks';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { BreakFields, useBreakForm } from '../../features/breaks/break-form';
import { BREAK_QUERIES } from '../../features/breaks/use-breaks';
import { createSubmitHandler, SubmitButton } from '../../ui/form';
import { useGoBack } from '../../ui/screen';
import { SheetScreen } from '../../ui/sheet';
import { SignInPrompt } from '../../ui/states';

export function NewBreakScreen({ route }: StaticScreenProps<{ showId: string }>): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const [breakId] = useState(useRuntime().device.createId);
  const form = useBreakForm();
  const createBreak = useApiMutation(breakEndpoints.createBreak, {
    invalidates: BREAK_QUERIES,
    onSuccess: () => navigation.dispatch(StackActions.replace('Break', { breakId })),
  });
  const submit = createSubmitHandler(form, (values) =>
    createBreak.mutateAsync({ params: { id: route.params.showId }, body: { ...values, id: breakId } }),
  );

  return (
    <SheetScreen
      title="New break"
      onClose={useGoBack()}
      footer={user && <SubmitButton control={form.control} label="Start selling spots" onPress={submit} />}
    >
      {user ? <BreakFields form={form} /> : <SignInPrompt title="Sign in to set up a break." />}
    </SheetScreen>
  );
}
