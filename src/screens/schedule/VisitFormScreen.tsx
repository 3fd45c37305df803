import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function VisitFormScreen(): ReactElement {
  return <Skeleton />;
}
