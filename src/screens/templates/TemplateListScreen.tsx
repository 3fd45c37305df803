import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function TemplateListScreen(): ReactElement {
  return <Skeleton />;
}
