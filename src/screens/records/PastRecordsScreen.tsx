import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function PastRecordsScreen(): ReactElement {
  return <Skeleton />;
}
