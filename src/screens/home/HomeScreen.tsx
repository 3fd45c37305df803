import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function HomeScreen(): ReactElement {
  return <Skeleton />;
}
