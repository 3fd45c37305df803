import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function RecordDetailScreen(): ReactElement {
  return <Skeleton />;
}
