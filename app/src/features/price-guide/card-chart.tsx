import { priceGuideEndpoints, type CardProfile, type ChartRange } from '@lca/contract/price-guide';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { ChartRangeChips } from '../../ui/chart-range';
import { Chip, HorizontalScroller } from '../../ui/chips';
import { Column } from '../../ui/layout';
import { LineChart } from '../../ui/line-chart';
import { QueryView, Skeleton } from '../../ui/states';

interface ChartProps {
  profile: CardProfile;
  range: ChartRange;
}

const CHART_SKELETON = <Skeleton height={190} />;

function GradeChart({ profile: { id, gradeKey }, range }: ChartProps): ReactNode {
  const input = { params: { id }, query: { grade: gradeKey, range } };
  return (
    <QueryView query={useApiQuery(priceGuideEndpoints.getChart, input)} skeleton={CHART_SKELETON}>
      {({ points, sales }) => <LineChart label="Price chart" series={[{ points }]} dots={sales} />}
    </QueryView>
  );
}

function ComparisonChart({ profile: { id }, range }: ChartProps): ReactNode {
  const input = { params: { id }, query: { range } };
  return (
    <QueryView query={useApiQuery(priceGuideEndpoints.compareGrades, input)} skeleton={CHART_SKELETON}>
      {({ series }) => (
        <LineChart
          label="Grade comparison chart"
          series={series.map(({ gradeKey, points }) => ({ label: gradeKey, points }))}
        />
      )}
    </QueryView>
  );
}

export function CardChartSection({ profile }: { profile: CardProfile }): ReactNode {
  const navigation = useNavigation();
  const isVip = useUser()?.vip ?? false;
  const [range, setRange] = useState<ChartRange>('90d');
  const [isComparing, setIsComparing] = useState(false);
  const Chart = isComparing && isVip ? ComparisonChart : GradeChart;
  return (
    <Column>
      <Chart profile={profile} range={range} />
      <HorizontalScroller>
        <ChartRangeChips value={range} onChange={setRange} />
        <Chip
          label={isVip ? 'Compare grades' : 'Compare grades · VIP'}
          isSelected={isComparing && isVip}
          onPress={() => (isVip ? setIsComparing(!isComparing) : navigation.navigate('Paywall'))}
        />
      </HorizontalScroller>
    </Column>
  );
}
