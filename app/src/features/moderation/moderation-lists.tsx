import { moderationEndpoints, type LogEntry, type Report, type TargetType } from '@lca/contract/moderation';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { formatDayAndTime } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { ACTION_LABELS, REASON_LABELS } from './labels';
import { TargetCard } from './target-card';

const POLLING_OPTIONS = { refetchInterval: 30_000 };

function ReportCard({ report }: { report: Report }): ReactNode {
  return (
    <TargetCard target={report.target} reportId={report.id}>
      <Column>
        <Text variant="label" color="red">
          {REASON_LABELS[report.reason]}
        </Text>
        <Text variant="caption" color="muted">
          Reported by {report.reporterHandle} · {formatDayAndTime(report.createdAt)}
        </Text>
      </Column>
      {report.details !== '' && <Text>{report.details}</Text>}
    </TargetCard>
  );
}

export function ReportList(): ReactNode {
  return (
    <PagedList
      query={useApiPages(moderationEndpoints.listReports, { query: {} }, POLLING_OPTIONS)}
      estimatedItemSize={260}
      renderItem={(report) => <ReportCard report={report} />}
      empty={<EmptyState icon={CircleCheck} title="No open reports" message="New reports appear here." />}
    />
  );
}

export function SearchResults({ type, q }: { type: TargetType; q: string }): ReactNode {
  return (
    <PagedList
      query={useApiPages(moderationEndpoints.searchTargets, { query: { type, q } })}
      estimatedItemSize={170}
      renderItem={(target) => <TargetCard target={target} />}
      empty={<EmptyState icon={Search} title="Nothing matches" message="Try fewer words, or another kind." />}
    />
  );
}

export function PaymentProblemList(): ReactNode {
  return (
    <PagedList
      query={useApiPages(moderationEndpoints.listPaymentProblems, { query: {} }, POLLING_OPTIONS)}
      estimatedItemSize={170}
      renderItem={(target) => <TargetCard target={target} />}
      empty={
        <EmptyState
          icon={CircleCheck}
          title="No payment needs attention"
          message="Unanswered charges and refunds, and declined refunds, appear here."
        />
      }
    />
  );
}

function LogRow({ entry }: { entry: LogEntry }): ReactNode {
  const { target, targetHandle } = entry;
  return (
    <ListRow
      overline={`${ACTION_LABELS[entry.action].result} · ${formatDayAndTime(entry.createdAt)}`}
      title={target && target.type !== 'user' ? `${targetHandle} · ${target.title}` : targetHandle}
      subtitle={`${entry.moderatorHandle}: ${entry.reason}`}
    />
  );
}

export function LogList(): ReactNode {
  return (
    <PagedList
      query={useApiPages(moderationEndpoints.listLogEntries, { query: {} })}
      estimatedItemSize={80}
      renderItem={(entry) => <LogRow entry={entry} />}
      empty={
        <EmptyState
          icon={ScrollText}
          title="The log is empty"
          message="Every moderator action is listed here with its reason."
        />
      }
    />
  );
}
