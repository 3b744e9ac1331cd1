import { canModerate } from '@lca/contract/show-roles';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { ReportButton } from '../../ui/report-button';
import { MembersSheet } from './members-sheet';
import { useShowRole } from './use-show-role';

/** Opens the show's moderation for its host and moderators, and a report for everyone else. */
export function ShowSafetyButton({ showId }: { showId: string }): ReactNode {
  const role = useShowRole(showId);
  const [isOpen, setIsOpen] = useState(false);
  if (!canModerate(role, 'viewer')) return <ReportButton targetType="show" targetId={showId} />;
  return (
    <>
      <IconButton icon={Shield} label="Moderate this show" onPress={() => setIsOpen(true)} />
      {isOpen && <MembersSheet showId={showId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
