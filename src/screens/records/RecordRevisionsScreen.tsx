import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function RecordRevisionsScreen(): ReactElement {
  return <Skeleton />;
}
