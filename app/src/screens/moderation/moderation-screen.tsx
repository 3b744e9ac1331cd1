import type { TargetType } from '@lca/contract/moderation';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { TARGET_NAMES, toOptions } from '../../features/moderation/labels';
import {
  LogList,
  PaymentProblemList,
  ReportList,
  SearchResults,
} from '../../features/moderation/moderation-lists';
import { ChipGroup } from '../../ui/chips';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState, SignInPrompt } from '../../ui/states';

const SECTION_NAMES = { reports: 'Reports', search: 'Search', payments: 'Payments', log: 'Log' };

export function ModerationScreen({
  route,
}: StaticScreenProps<{ section?: keyof typeof SECTION_NAMES } | undefined>): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const section = route.params?.section ?? 'reports';
  const [searchType, setSearchType] = useState<TargetType>('user');
  const [searchText, setSearchText] = useState('');

  if (user?.role !== 'moderator') {
    const title = 'This screen is for moderators.';
    return (
      <Screen title="Moderation">
        {user ? <EmptyState icon={Shield} title={title} /> : <SignInPrompt title={title} />}
      </Screen>
    );
  }

  const toolbar = (
    <>
      <ChipGroup
        label="Section"
        options={toOptions(SECTION_NAMES)}
        value={section}
        onChange={(value) => navigation.navigate('Moderation', { section: value })}
      />
      {section === 'search' && (
        <>
          <SearchField
            placeholder="Handle, text or order number"
            initialText={searchText}
            onSearch={setSearchText}
          />
          <ChipGroup
            label="Kind"
            options={toOptions(TARGET_NAMES)}
            value={searchType}
            onChange={setSearchType}
          />
        </>
      )}
    </>
  );
  return (
    <Screen holdsList title="Moderation" toolbar={toolbar}>
      {section === 'reports' && <ReportList />}
      {section === 'search' && <SearchResults type={searchType} q={searchText} />}
      {section === 'payments' && <PaymentProblemList />}
      {section === 'log' && <LogList />}
    </Screen>
  );
}
