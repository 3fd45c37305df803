import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function ScheduleScreen(): ReactElement {
  return <Skeleton />;
}
