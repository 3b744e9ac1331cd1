import { cardFormMessageSchema } from '@lca/contract/checkout-setup';

/** Shows the payment processor's own page, so that card numbers never reach the app or its server. */
export interface CardFormProps {
  url: string;
  onToken: (token: string) => void;
}

/** Returns the token of a card-form message, unless another origin sent it. */
export function readCardToken(formUrl: string, senderUrl: string, data: unknown): string | null {
  try {
    if (new URL(senderUrl).origin !== new URL(formUrl).origin) return null;
    return cardFormMessageSchema.parse(JSON.parse(String(data))).token;
  } catch {
    // Pages and extensions post unrelated messages too.
    return null;
  }
}
