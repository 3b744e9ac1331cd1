import type { Giveaway } from '@lca/contract/giveaways';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

const ELIGIBILITY_RULES = {
  everyone: 'Anyone with an account can enter, except the host. No purchase is necessary.',
  followers: 'Anyone who follows the host can enter. Following is free, and no purchase is necessary.',
  buyers: 'Anyone who has bought in this show can enter. Buying more does not improve the odds.',
};

const COMMON_RULES = [
  'One free entry per person. Every entry has the same chance.',
  'Entries close when the host draws or the show ends. The winner does not have to be watching.',
  'The host provides the prize and ships it at no charge. The winner must give a shipping address, and their handle is shown to everyone.',
  'The host is the sponsor. Apple is not a sponsor and is not involved in any way. Void where prohibited.',
];

export function GiveawayRules({ eligibility }: Pick<Giveaway, 'eligibility'>): ReactNode {
  return (
    <Column gap={8}>
      <Text variant="label" role="heading">
        Rules
      </Text>
      {[ELIGIBILITY_RULES[eligibility], ...COMMON_RULES].map((rule) => (
        <Text key={rule} variant="caption" color="muted">
          {rule}
        </Text>
      ))}
    </Column>
  );
}
