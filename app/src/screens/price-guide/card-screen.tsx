import { priceGuideEndpoints } from '@lca/contract/price-guide';
import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { CardAlertButton } from '../../features/alerts/card-alert-button';
import { AddToCollectionButton } from '../../features/collection/add-buttons';
import { ListingStrip } from '../../features/listings/listing-strip';
import { CardChartSection } from '../../features/price-guide/card-chart';
import { CardAverages, CardProfileSkeleton, CardSummary } from '../../features/price-guide/card-summary';
import { RecentSales } from '../../features/price-guide/recent-sales';
import { useLiveCard } from '../../features/price-guide/use-price-guide';
import { ChipGroup } from '../../ui/chips';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';

/** Without `grade`, it opens on the card's most traded grade. */
export function CardScreen({ route }: StaticScreenProps<{ cardId: string; grade?: string }>): ReactNode {
  const { cardId, grade } = route.params;
  const navigation = useNavigation();
  const query = useApiQuery(
    priceGuideEndpoints.getCard,
    { params: { id: cardId }, query: { grade } },
    { keepPrevious: true },
  );
  useLiveCard(cardId);

  return (
    <Screen
      title=""
      actions={query.data && <CardAlertButton cardId={cardId} />}
      footer={query.data && <AddToCollectionButton card={query.data} grade={query.data.gradeKey} />}
    >
      <QueryView query={query} skeleton={<CardProfileSkeleton />}>
        {(profile) => (
          <>
            <Column gap={8}>
              <CardSummary profile={profile} />
              {profile.estimate && (
                <>
                  <ChipGroup
                    label="Grade"
                    options={profile.gradeKeys.map((gradeKey) => ({ value: gradeKey, label: gradeKey }))}
                    value={profile.gradeKey}
                    onChange={(gradeKey) => navigation.dispatch(CommonActions.setParams({ grade: gradeKey }))}
                  />
                  <CardChartSection profile={profile} />
                  <CardAverages stats={profile.stats} />
                </>
              )}
            </Column>
            <ListingStrip cardId={cardId} />
            <RecentSales sales={profile.recentSales} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
