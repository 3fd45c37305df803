import type { AuditEvent } from '../../api/schema.generated';
import { i18n } from '../../i18n';
import { joinParts } from '../../i18n/formatters';

function describeAction({ action, resourceType }: AuditEvent): string {
  return action === 'delete' && resourceType === 'session'
    ? i18n.t('settings.audit.revokeSession')
    : i18n.t(`settings.audit.action.${action}`, {
        resource: i18n.t(`settings.audit.resource.${resourceType}`),
      });
}

function describePatients({ patientName, patientCount }: AuditEvent): string {
  if (patientName) {
    return i18n.t('settings.audit.patientName', { name: patientName });
  }
  return patientCount > 1
    ? i18n.t('settings.audit.patientCount', { value: patientCount })
    : '';
}

/** 訪問記録を閲覧・山田 花子さん */
export function describeAuditEvent(
  event: AuditEvent,
  getStaffName: (staffId: string) => string,
): string {
  const subject =
    event.resourceType === 'staff' && event.resourceId
      ? getStaffName(event.resourceId)
      : describePatients(event);
  return joinParts(describeAction(event), subject);
}
