import type { ReactElement } from 'react';
import type { MainScreenProps } from '../../navigation/routes';
import { ExistingVisit } from './form/ExistingVisit';
import { NewVisitForm } from './form/NewVisitForm';

export function VisitFormScreen({
  route: { params },
}: MainScreenProps<'VisitForm'>): ReactElement {
  return params.visitId ? (
    <ExistingVisit key={params.visitId} visitId={params.visitId} />
  ) : (
    <NewVisitForm {...params} />
  );
}
