import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../api/runtime';
import { Column } from '../../ui/layout';
import { ErrorText, Text } from '../../ui/text';
import { useCheckoutSetupMutation } from './use-checkout-setup';

const CARD_FORM_HEIGHT = 240;

export function CardEntry({ cardFormUrl, onSaved }: { cardFormUrl: string; onSaved: () => void }): ReactNode {
  const { CardForm } = useRuntime().device;
  const { mutate, error, isPending } = useCheckoutSetupMutation('savePaymentMethod', onSaved);
  return (
    <Column gap={8}>
      <ErrorText message={error?.message} />
      <View style={{ height: CARD_FORM_HEIGHT }}>
        <CardForm url={cardFormUrl} onToken={(token) => mutate({ body: { token } })} />
      </View>
      <Text variant="caption" color="muted" role="status">
        {isPending
          ? 'Saving your card…'
          : "Your card goes straight to our payment processor. You're charged only when you win or buy."}
      </Text>
    </Column>
  );
}
