import { useState } from 'react';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { SideBySide } from '../../components/SideBySide';
import { useIsWide } from '../../components/theme';
import { useBestSellersQuery, useDashboardQuery, useSalesTrendQuery } from '../../state/reports';
import { Alerts } from './dashboard/Alerts';
import { BestSellers, LowStock, MissedSearches } from './dashboard/lists';
import { Sales } from './dashboard/Sales';
import { SetUpChecklist } from './dashboard/SetUpChecklist';
import { Tasks } from './dashboard/Tasks';
import { useKeptFresh } from './useKeptFresh';

export function DashboardPage() {
  const isWide = useIsWide();
  const [days, setDays] = useState(30);
  const dashboard = useKeptFresh(useDashboardQuery());
  const trend = useKeptFresh(useSalesTrendQuery(days));
  const bestSellers = useKeptFresh(useBestSellersQuery(days));
  const refresh = () => Promise.all([dashboard, trend, bestSellers].map((part) => part.refetch()));

  return (
    <Loadable query={dashboard}>
      {(today) => {
        // A store with nothing to sell has the checklist as its only work.
        const checklist = <SetUpChecklist done={today.setUp} />;
        const missedSearches = <MissedSearches searches={today.missedSearches} />;
        return (
          <Page width="wide" onRefresh={refresh}>
            <Alerts alerts={today.alerts} />
            {!today.setUp.products && checklist}
            <Tasks today={today} />
            <SideBySide
              main={
                <>
                  <Sales trend={trend} days={days} onChangeDays={setDays} />
                  <BestSellers query={bestSellers} />
                  {isWide && missedSearches}
                </>
              }
              aside={
                <>
                  {today.setUp.products && checklist}
                  <LowStock variants={today.lowStock} />
                  {!isWide && missedSearches}
                </>
              }
            />
          </Page>
        );
      }}
    </Loadable>
  );
}
