import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function DevicesScreen(): ReactElement {
  return <Skeleton />;
}
