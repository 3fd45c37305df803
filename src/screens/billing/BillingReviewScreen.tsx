import { useState, type ReactElement } from 'react';
import { getMonth } from '../../domain/calendar';
import { useToday } from '../../hooks/useNow';
import type { MainScreenProps } from '../../navigation/routes';
import { useUnconfirmedCounts } from '../../queries/billingReview';
import { MonthReview } from './review/MonthReview';

/** Opens on the route's month, or else on the oldest month that is known to have unconfirmed records. */
export function BillingReviewScreen({
  navigation,
  route,
}: MainScreenProps<'BillingReview'>): ReactElement {
  const today = useToday();
  const oldestUnconfirmed = useUnconfirmedCounts().data?.[0];
  const [month, setMonth] = useState(
    route.params.month ?? oldestUnconfirmed?.month ?? getMonth(today),
  );
  return (
    <MonthReview
      key={month}
      month={month}
      onChangeMonth={setMonth}
      onBack={navigation.goBack}
    />
  );
}
