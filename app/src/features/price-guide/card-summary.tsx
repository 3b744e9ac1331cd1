import { formatCents } from '@lca/contract/money';
import {
  calculateChangeRatio,
  formatCardDetails,
  type CardProfile,
  type CardStats,
} from '@lca/contract/price-guide';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { formatCount } from '../../ui/format';
import { Column, Panel, Row } from '../../ui/layout';
import { Photo } from '../../ui/photo';
import { PhotoViewerButton } from '../../ui/photo-viewer';
import { MonthlyChangePrefix } from '../../ui/price-change';
import { Skeleton } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { describeBasis } from './describe-estimate';

const PHOTO_SIZE = { width: 100, height: 140 };

export function CardSummary({ profile }: { profile: CardProfile }): ReactNode {
  const { name, imageUrl, estimate, gradeKey } = profile;
  return (
    <Row gap={16}>
      <PhotoViewerButton urls={imageUrl ? [imageUrl] : []} name={name}>
        <Photo url={imageUrl} name={name} style={PHOTO_SIZE} />
      </PhotoViewerButton>
      <Column grow gap={4} align="flex-start">
        <Heading>{name}</Heading>
        <Text variant="caption" color="muted">
          {formatCardDetails(profile)}
        </Text>
        <Text variant="title" isNumeric testID="card-value">
          {estimate ? formatCents(estimate.valueCents) : 'No estimate'}
        </Text>
        {estimate && (
          <Text variant="caption" color="muted">
            <MonthlyChangePrefix ratio={calculateChangeRatio(estimate.valueCents, estimate.previousCents)} />
            {describeBasis(estimate)}
          </Text>
        )}
        {estimate?.isAllGrades && (
          <Text variant="caption" color="muted">{`No ${gradeKey} sales, so this uses all grades`}</Text>
        )}
        {estimate?.isSample && <Badge label="Sample data" color="muted" />}
      </Column>
    </Row>
  );
}

export function CardAverages({ stats }: { stats: CardStats }): ReactNode {
  const averages = [
    { label: '30 days', averageCents: stats.avg30, saleCount: stats.saleCount30 },
    { label: '90 days', averageCents: stats.avg90, saleCount: stats.saleCount90 },
    { label: '365 days', averageCents: stats.avg365, saleCount: stats.saleCount365 },
  ];
  return (
    <Row wrap gap={8} align="stretch" role="group" aria-label="Average prices">
      {averages.map(({ label, averageCents, saleCount }) => (
        <Panel key={label} gap={2} padding={12} style={{ flexGrow: 1, minWidth: '30%' }}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="label" isNumeric>
            {averageCents === null ? '—' : formatCents(averageCents)}
          </Text>
          <Text variant="caption" color="muted">
            {formatCount(saleCount, 'sale')}
          </Text>
        </Panel>
      ))}
    </Row>
  );
}

export function CardProfileSkeleton(): ReactNode {
  return (
    <Column gap={16} role="progressbar" aria-label="Loading">
      <Row gap={16}>
        <Skeleton {...PHOTO_SIZE} />
        <Column grow gap={12}>
          <Skeleton width="70%" height={20} />
          <Skeleton width="40%" height={32} />
        </Column>
      </Row>
      <Skeleton height={36} />
      <Skeleton height={180} />
      <Skeleton height={84} />
    </Column>
  );
}
