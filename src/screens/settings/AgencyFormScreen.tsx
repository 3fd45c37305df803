import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function AgencyFormScreen(): ReactElement {
  return <Skeleton />;
}
