import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useProfile } from '../../../queries/session';

interface Props {
  hasQuery: boolean;
  assignedOnly: boolean;
  onShowAll(): void;
}

export function NoPatients({
  hasQuery,
  assignedOnly,
  onShowAll,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile();
  const emptyCause = assignedOnly ? 'noAssigned' : role;
  const cause = hasQuery ? 'noMatch' : emptyCause;
  return (
    <EmptyState
      icon={hasQuery ? SearchX : Users}
      title={t(`patients.list.empty.${cause}.title`)}
      message={t(`patients.list.empty.${cause}.message`)}
    >
      {assignedOnly && (
        <Button
          label={t('patients.list.showAll')}
          variant="secondary"
          onPress={onShowAll}
        />
      )}
    </EmptyState>
  );
}
