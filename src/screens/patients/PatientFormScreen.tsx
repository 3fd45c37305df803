import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function PatientFormScreen(): ReactElement {
  return <Skeleton />;
}
