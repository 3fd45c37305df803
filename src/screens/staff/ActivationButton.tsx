import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Staff } from '../../api/schema.generated';
import { RowsCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { showErrorToast, showToast } from '../../components/toast';
import { useUpdateStaff } from '../../queries/staffAdmin';

type Action = 'deactivate' | 'reactivate';

/** Deactivates or reactivates `staff`, after a confirmation. */
export function ActivationButton({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateStaff(staff.id);
  // Held in state, so that a live update never reverses what an open sheet confirms.
  const [pendingAction, setPendingAction] = useState<Action>();
  const action = staff.active ? 'deactivate' : 'reactivate';
  const color = staff.active ? 'danger' : 'primaryDark';

  function applyAction(confirmedAction: Action): void {
    update.mutate(
      { active: confirmedAction === 'reactivate' },
      {
        onSuccess() {
          setPendingAction(undefined);
          showToast(t(`staff.${confirmedAction}.done`));
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <>
      <RowsCard>
        <ListRow
          hidesChevron
          leading={
            <Icon source={staff.active ? UserX : UserCheck} color={color} />
          }
          title={t(`staff.${action}.action`)}
          titleColor={color}
          onPress={() => setPendingAction(action)}
        />
      </RowsCard>
      {pendingAction && (
        <ConfirmSheet
          destructive={pendingAction === 'deactivate'}
          title={t(`staff.${pendingAction}.title`, { name: staff.displayName })}
          message={t(`staff.${pendingAction}.message`)}
          confirmLabel={t(`staff.${pendingAction}.confirm`)}
          loading={update.isPending}
          onConfirm={() => applyAction(pendingAction)}
          onCancel={() => setPendingAction(undefined)}
        />
      )}
    </>
  );
}
