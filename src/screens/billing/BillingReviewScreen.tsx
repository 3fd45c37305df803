import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function BillingReviewScreen(): ReactElement {
  return <Skeleton />;
}
