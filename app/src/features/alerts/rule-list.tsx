import { VIP_RULE_LIMIT, type AlertSettings } from '@lca/contract/alerts';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { RuleRow } from './rule-row';
import { RuleSheet } from './rule-sheet';

export function RuleList({ rules, ruleLimit }: Pick<AlertSettings, 'rules' | 'ruleLimit'>): ReactNode {
  const navigation = useNavigation();
  const [isAdding, setIsAdding] = useState(false);
  const isAtLimit = rules.length >= ruleLimit;

  return (
    <Column gap={12}>
      <Column>
        <Row justify="space-between">
          <Heading>Your alerts</Heading>
          <Text isNumeric variant="caption" color="muted">
            {rules.length} of {ruleLimit}
          </Text>
        </Row>
        {rules.map((rule) => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
      </Column>
      <Text variant="caption" color="muted">
        Watch a keyword or a category here. For one card, tap the bell on its page in the price guide.
      </Text>
      {isAtLimit && ruleLimit < VIP_RULE_LIMIT ? (
        <Button
          label={`Get ${VIP_RULE_LIMIT} alerts with VIP`}
          onPress={() => navigation.navigate('Paywall')}
        />
      ) : (
        <Button icon={Plus} label="Add alert" disabled={isAtLimit} onPress={() => setIsAdding(true)} />
      )}
      {isAdding && <RuleSheet onClose={() => setIsAdding(false)} />}
    </Column>
  );
}
