import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function PatientListScreen(): ReactElement {
  return <Skeleton />;
}
