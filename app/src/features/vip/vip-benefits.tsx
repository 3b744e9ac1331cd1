import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Layers from 'lucide-react-native/icons/layers';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';

const BENEFITS = [
  { icon: ArrowLeftRight, text: 'Share your collection and trade cards' },
  { icon: ChartLine, text: 'Price charts that go back past 90 days' },
  { icon: Layers, text: 'Compare grades on one chart' },
  { icon: TrendingUp, text: 'See your gain or loss on every card' },
  { icon: BellRing, text: '100 alert rules instead of 5' },
];

export function VipBenefits(): ReactNode {
  return (
    <Column gap={12} padding={8} role="list">
      {BENEFITS.map(({ icon: Icon, text }) => (
        <Row key={text} gap={12} role="listitem">
          <Icon size={20} color={colors.gold} />
          <Text grow>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
