import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function StaffFormScreen(): ReactElement {
  return <Skeleton />;
}
