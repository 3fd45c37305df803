import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function RecordEditorScreen(): ReactElement {
  return <Skeleton />;
}
