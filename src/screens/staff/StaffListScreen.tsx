import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function StaffListScreen(): ReactElement {
  return <Skeleton />;
}
