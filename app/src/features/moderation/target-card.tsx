import {
  ACTION_TARGETS,
  type ModerationAction,
  type ModerationTarget,
  type TargetAction,
  type TargetType,
} from '@lca/contract/moderation';
import { formatCents } from '@lca/contract/money';
import { formatOrderNumber } from '@lca/contract/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../api/runtime';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { formatDayAndTime, joinFacts } from '../../ui/format';
import { Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Avatar, Thumbnail } from '../../ui/photo';
import { Text } from '../../ui/text';
import { ACTION_LABELS, TARGET_NAMES } from './labels';

function findAction(type: TargetType, status: string): TargetAction | undefined {
  return (Object.keys(ACTION_TARGETS) as TargetAction[]).find(
    (action) => ACTION_TARGETS[action].type === type && ACTION_TARGETS[action].statuses.includes(status),
  );
}

function ActionButton({ action, targetId }: { action: ModerationAction; targetId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant={action === 'suspend_user' ? 'danger' : 'secondary'}
      label={ACTION_LABELS[action].button}
      onPress={() => navigation.navigate('ModeratorAction', { action, targetId })}
    />
  );
}

/** Returns undefined for a target that has no public page. */
function useOpenTarget({
  type,
  id,
  status,
  showId,
  handle,
  userStatus,
}: ModerationTarget): (() => void) | undefined {
  const navigation = useNavigation();
  if (showId) return () => navigation.navigate('Show', { showId });
  if (userStatus !== 'active') return undefined;
  if (type === 'user') return () => navigation.navigate('User', { handle });
  if (type === 'listing' && status !== 'removed')
    return () => navigation.navigate('Listing', { listingId: id });
  return undefined;
}

function TargetRow({ target }: { target: ModerationTarget }): ReactNode {
  const { type, id, title, handle, photoUrl, amountCents } = target;
  const facts = [
    type !== 'user' && handle,
    amountCents !== null && formatCents(amountCents),
    target.detail,
    formatDayAndTime(target.createdAt),
  ];
  return (
    <ListRow
      leading={
        type === 'user' || type === 'message' ? (
          <Avatar handle={handle} url={photoUrl} />
        ) : (
          <Thumbnail url={photoUrl} name={title} />
        )
      }
      overline={type === 'order' ? `Order ${formatOrderNumber(id)}` : TARGET_NAMES[type]}
      title={type === 'message' ? handle : title}
      subtitle={type === 'message' ? formatDayAndTime(target.createdAt) : joinFacts(facts)}
      value={<Badge label={target.status.replace('_', ' ').toUpperCase()} />}
      onPress={useOpenTarget(target)}
    />
  );
}

interface TargetCardProps {
  target: ModerationTarget | null;
  /** Adds a button that dismisses this report. */
  reportId?: string;
  /** Shown above the target. */
  children?: ReactNode;
}

function TargetActions({
  target: { type, id, status, userId, userStatus },
}: {
  target: ModerationTarget;
}): ReactNode {
  const isOwnAccount = useUser()?.id === userId;
  const itemAction = type !== 'user' && findAction(type, status);
  // An order or payment has two parties, so a button for "the account" would be ambiguous.
  const accountAction =
    !isOwnAccount && type !== 'order' && type !== 'payment' && findAction('user', userStatus);
  return (
    <>
      {itemAction && <ActionButton action={itemAction} targetId={id} />}
      {accountAction && <ActionButton action={accountAction} targetId={userId} />}
    </>
  );
}

export function TargetCard({ target, reportId, children }: TargetCardProps): ReactNode {
  return (
    <Panel role="article" gap={8} padding={12} style={styles.card}>
      {children}
      {target && <TargetRow target={target} />}
      {target?.type === 'message' && <Text>“{target.title}”</Text>}
      {target?.type === 'payment' && (
        <Text selectable variant="caption" color="muted">
          Processor key: {target.id}
        </Text>
      )}
      <Row wrap gap={8}>
        {target && <TargetActions target={target} />}
        {reportId !== undefined && <ActionButton action="dismiss_report" targetId={reportId} />}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: 12 } });
