import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';

export function SettingsScreen(): ReactElement {
  return <Skeleton />;
}
