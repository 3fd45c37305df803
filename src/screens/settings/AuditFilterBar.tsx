import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CalendarSheet } from '../../components/CalendarSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatFullDate } from '../../i18n/formatters';
import type { AuditFilter } from '../../queries/audit';
import { useStaffList } from '../../queries/staff';
import { spacing } from '../../theme';
import { PatientPickerSheet } from '../patients/PatientPickerSheet';
import { ChoiceSheet } from './ChoiceSheet';

const CRITERIA = ['staff', 'patient', 'from', 'to'] as const;

interface Props {
  filter: AuditFilter;
  onChange(filter: AuditFilter): void;
}

/** One pill per criterion: an unset one opens its picker, and a set one removes itself. */
export function AuditFilterBar({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: staffList = [] } = useStaffList();
  const [openCriterion, setOpenCriterion] =
    useState<(typeof CRITERIA)[number]>();
  const [patientName, setPatientName] = useState('');
  const { staff, patient, from, to } = filter;
  const valueLabels = {
    staff: staffList.find(({ id }) => id === staff)?.displayName,
    patient: patient && patientName,
    from: from && t('settings.audit.fromValue', { date: formatFullDate(from) }),
    to: to && t('settings.audit.toValue', { date: formatFullDate(to) }),
  };
  const closePicker = (): void => setOpenCriterion(undefined);

  /** Two dates chosen in the wrong order describe the same period. */
  function selectDate(criterion: 'from' | 'to', date: string): void {
    const next = { ...filter, [criterion]: date };
    const isReversed = next.from && next.to && next.from > next.to;
    onChange(isReversed ? { ...next, from: next.to, to: next.from } : next);
  }

  return (
    <>
      <SegmentedControl<'all' | 'changes'>
        label={t('settings.audit.scope.label')}
        options={[
          { value: 'all', label: t('settings.audit.scope.all') },
          { value: 'changes', label: t('settings.audit.scope.changes') },
        ]}
        value={filter.changesOnly ? 'changes' : 'all'}
        onChange={scope =>
          onChange({ ...filter, changesOnly: scope === 'changes' })
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.pills}
      >
        {CRITERIA.map(criterion => {
          const label = valueLabels[criterion];
          return label ? (
            <Button
              key={criterion}
              compact
              label={label}
              accessibilityLabel={t('settings.audit.removeFilter', { label })}
              icon={X}
              onPress={() => onChange({ ...filter, [criterion]: undefined })}
            />
          ) : (
            <Button
              key={criterion}
              compact
              label={t(`settings.audit.${criterion}`)}
              icon={ChevronDown}
              variant="secondary"
              onPress={() => setOpenCriterion(criterion)}
            />
          );
        })}
      </ScrollView>
      {openCriterion === 'staff' && (
        <ChoiceSheet
          title={t('settings.audit.staff')}
          options={staffList.map(({ id, displayName }) => ({
            value: id,
            label: displayName,
          }))}
          value={staff}
          onSelect={value => onChange({ ...filter, staff: value })}
          onClose={closePicker}
        />
      )}
      {openCriterion === 'patient' && (
        <PatientPickerSheet
          onSelect={({ id, name }) => {
            setPatientName(name);
            onChange({ ...filter, patient: id });
          }}
          onClose={closePicker}
        />
      )}
      {(openCriterion === 'from' || openCriterion === 'to') && (
        <CalendarSheet
          title={t(`settings.audit.${openCriterion}`)}
          selectedDate={from ?? to}
          onSelect={date => selectDate(openCriterion, date)}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.screen },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
