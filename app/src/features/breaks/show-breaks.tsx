import { isUnopened, type Break } from '@lca/contract/breaks';
import { useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';
import { ChipGroup, MAX_CHIP_TITLE_LENGTH } from '../../ui/chips';
import { truncateText } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { useIsWide } from '../../ui/theme';
import { formatBreakStatus, selectHostBreak } from './break-text';
import { useShowBreaks } from './use-breaks';

/** For the host: opens the show's current break, or the form for its first. */
export function useOpenBreak(showId: string): () => void {
  const navigation = useNavigation();
  const current = selectHostBreak(useShowBreaks(showId) ?? []);
  return () => {
    if (current) navigation.navigate('Break', { breakId: current.id });
    else navigation.navigate('NewBreak', { showId });
  };
}

/** Renders nothing unless the show has another break. */
export function BreakSwitcher({
  current,
  onChange,
}: {
  current: Break;
  onChange: (breakId: string) => void;
}): ReactNode {
  const breaks = useShowBreaks(current.showId) ?? [];
  const isWide = useIsWide();
  if (breaks.every(({ id }) => id === current.id)) return null;
  const options = breaks.map(({ id, title }, index) => ({
    value: id,
    label: `${index + 1}. ${truncateText(title, MAX_CHIP_TITLE_LENGTH)}`,
  }));
  return (
    <ChipGroup
      wrap={isWide}
      label="Breaks in this show"
      options={options}
      value={current.id}
      onChange={onChange}
    />
  );
}

/** The breaks of a show that has ended, for its host. */
export function EndedShowBreaks({ showId }: { showId: string }): ReactNode {
  const navigation = useNavigation();
  return useShowBreaks(showId)?.map((summary) => (
    <ListRow
      key={summary.id}
      icon={Grid3x3}
      overline={isUnopened(summary) ? 'Not opened yet: carry it to your next show' : undefined}
      title={summary.title}
      subtitle={formatBreakStatus(summary)}
      onPress={() => navigation.navigate('Break', { breakId: summary.id })}
    />
  ));
}
