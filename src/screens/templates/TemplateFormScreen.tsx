import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function TemplateFormScreen(): ReactElement {
  return <Skeleton />;
}
