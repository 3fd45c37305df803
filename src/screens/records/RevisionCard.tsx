import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { BillingFacts, RecordRevision } from '../../api/schema.generated';
import { Badge } from '../../components/Badge';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { getTokyoDate } from '../../domain/calendar';
import { listDifferingFields } from '../../domain/recordConflict';
import { compareTexts, type TextSpan } from '../../domain/textDiff';
import { i18n } from '../../i18n';
import { formatFullDate, formatTime, joinParts } from '../../i18n/formatters';
import { useStaffName } from '../../queries/staff';
import { colors, spacing, typeScale } from '../../theme';
import { useFieldDescriber } from '../editor/useFieldDescriber';

interface FieldChange {
  label: string;
  before: string;
  after: string;
}

function formatBillingFacts(facts: BillingFacts | null): string {
  return facts
    ? joinParts(
        i18n.t(`common.profession.${facts.profession}`),
        i18n.t(`common.insuranceType.${facts.insuranceType}`),
        facts.careLevel && i18n.t(`common.careLevel.${facts.careLevel}`),
        ...facts.patientFlags.map(flag => i18n.t(`common.patientFlag.${flag}`)),
        ...facts.agencyFlags.map(flag => i18n.t(`common.agencyFlag.${flag}`)),
      )
    : '';
}

function ChangeSide({
  side,
  spans,
}: {
  side: 'before' | 'after';
  spans: TextSpan[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.side}>
      <Typography variant="caption" color="textMuted" style={styles.sideLabel}>
        {t(`records.revisions.${side}`)}
      </Typography>
      <Typography selectable style={styles.sideText}>
        {spans.length === 0 && t('records.revisions.none')}
        {spans.map(({ text, differs }, index) => (
          <Text key={index} style={differs && styles[side]}>
            {text}
          </Text>
        ))}
      </Typography>
    </View>
  );
}

function ChangeRow({ label, before, after }: FieldChange): ReactElement {
  const spans = compareTexts(before, after);
  return (
    <View style={styles.change}>
      <Typography variant="label">{label}</Typography>
      <ChangeSide side="before" spans={spans.local} />
      <ChangeSide side="after" spans={spans.saved} />
    </View>
  );
}

function RevisionChanges({
  revision,
  previous,
}: Record<keyof Props, RecordRevision>): ReactElement {
  const { t } = useTranslation();
  const describeField = useFieldDescriber();
  const changes = listDifferingFields({ local: previous, saved: revision }).map(
    field => {
      const { label, text: before } = describeField(previous, field);
      return { label, before, after: describeField(revision, field).text };
    },
  );
  const factsChange = {
    label: t('records.revisions.billingFacts'),
    before: formatBillingFacts(previous.billingFacts),
    after: formatBillingFacts(revision.billingFacts),
  };
  if (factsChange.before !== factsChange.after) {
    changes.push(factsChange);
  }
  return (
    <View style={styles.changes}>
      {changes.length === 0 && (
        <Typography color="textMuted">
          {t('records.revisions.noChange')}
        </Typography>
      )}
      {changes.map(change => (
        <ChangeRow key={change.label} {...change} />
      ))}
    </View>
  );
}

interface Props {
  revision: RecordRevision;
  /** Undefined for the submission. */
  previous: RecordRevision | undefined;
}

/** Who saved a version and when, with what it changed. */
export function RevisionCard({ revision, previous }: Props): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  return (
    <View testID="revision">
      <RowsCard>
        <ListRow
          title={getStaffName(revision.editorId)}
          subtitle={`${formatFullDate(getTokyoDate(revision.savedAt))} ${formatTime(revision.savedAt)}`}
          trailing={
            previous ? (
              <Badge label={t('records.revisions.edit')} />
            ) : (
              <Badge label={t('records.revisions.first')} tone="info" />
            )
          }
        />
        {previous && (
          <RevisionChanges revision={revision} previous={previous} />
        )}
      </RowsCard>
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { gap: spacing.md, paddingVertical: spacing.md },
  change: { gap: spacing.xs },
  side: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  sideLabel: { width: '18%' },
  sideText: { flex: 1 },
  before: {
    color: colors.danger,
    backgroundColor: colors.dangerTint,
    textDecorationLine: 'line-through',
  },
  after: {
    color: colors.success,
    backgroundColor: colors.successTint,
    fontWeight: typeScale.label.fontWeight,
  },
});
