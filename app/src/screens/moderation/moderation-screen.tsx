import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useUser } from '../../api/runtime';
import { TARGET_NAMES } from '../../features/moderation/labels';
import {
  LogList,
  PaymentProblemList,
  ReportList,
  SearchResults,
} from '../../features/moderation/moderation-lists';
import { ChipGroup, toOptions } from '../../ui/chips';
import { Screen } from '../../ui/screen';
import { SearchField, searchParamSchema } from '../../ui/search-field';
import { EmptyState, SignInPrompt } from '../../ui/states';
import { useRouteParams } from '../../ui/use-route-params';

const SECTION_NAMES = { reports: 'Reports', search: 'Search', payments: 'Payments', log: 'Log' };
const TARGET_OPTIONS = toOptions(TARGET_NAMES);
const searchParamsSchema = z.object({
  q: searchParamSchema,
  type: z.enum(TARGET_OPTIONS.map(({ value }) => value)).catch('user'),
});

export function ModerationScreen({
  route,
}: StaticScreenProps<{ section?: keyof typeof SECTION_NAMES } | undefined>): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const section = route.params?.section ?? 'reports';
  const [{ q: searchText, type: searchType }, setParams] = useRouteParams(searchParamsSchema);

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
            value={searchText}
            onSearch={(q) => setParams({ q })}
          />
          <ChipGroup
            label="Kind"
            options={TARGET_OPTIONS}
            value={searchType}
            onChange={(type) => setParams({ type })}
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
