import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function PatientDetailScreen(): ReactElement {
  return <Skeleton />;
}
