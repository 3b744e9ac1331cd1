import { canApplyAction } from '@lca/contract/order-transitions';
import { RATINGS, type OrderDetail } from '@lca/contract/orders';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOrderMutation } from './use-orders';

function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }): ReactNode {
  return (
    <Star size={size} color={isFilled ? colors.gold : colors.muted} fill={isFilled ? colors.gold : 'none'} />
  );
}

function RatingForm({ order }: { order: OrderDetail }): ReactNode {
  const [rating, setRating] = useState(0);
  const mutation = useOrderMutation('rateOrder');
  const isOnline = useIsOnline();
  return (
    <Panel>
      <Text variant="label" align="center">{`How was your order from ${order.sellerHandle}?`}</Text>
      <Row role="radiogroup" aria-label="Rating" justify="center">
        {RATINGS.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === rating}
            aria-label={formatCount(value, 'star')}
            onPress={() => setRating(value)}
            style={styles.star}
          >
            <RatingStar isFilled={value <= rating} size={32} />
          </Touchable>
        ))}
      </Row>
      <Button
        label="Send rating"
        disabled={rating === 0 || !isOnline}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate({ params: { id: order.id }, body: { rating } })}
      />
    </Panel>
  );
}

export function OrderRating({ order }: { order: OrderDetail }): ReactNode {
  const { rating } = order;
  if (canApplyAction(order, 'rate', order.viewer)) return <RatingForm order={order} />;
  if (rating === null) return null;
  return (
    <Panel>
      <Row gap={4}>
        <Text grow variant="label">{`Rated ${rating} out of ${RATINGS.length}`}</Text>
        {RATINGS.map((value) => (
          <RatingStar key={value} isFilled={value <= rating} size={18} />
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ star: { padding: 8 } });
