import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function AuditLogScreen(): ReactElement {
  return <Skeleton />;
}
