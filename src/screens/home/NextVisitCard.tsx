import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { hasVisitEnded } from '../../domain/schedule/agenda';
import { useNow } from '../../hooks/useNow';
import { colors, spacing } from '../../theme';
import { HandoverBanner } from '../patients/HandoverBanner';
import type { AgendaEntry } from './useAgenda';
import { VisitRow } from './VisitRow';

interface Props {
  entry: AgendaEntry;
  onOpen(): void;
}

export function NextVisitCard({ entry, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { visit, draft } = entry;
  const isStarted = draft !== undefined || visit.status === 'inProgress';
  return (
    <Card testID="next-visit" style={styles.card}>
      <VisitRow
        entry={entry}
        note={t(
          hasVisitEnded(visit, nowMs)
            ? 'home.awaitingRecord'
            : 'home.nextVisit',
        )}
        onPress={onOpen}
      />
      <View style={styles.actions}>
        <HandoverBanner
          patientId={visit.patientId}
          excludedVisitId={visit.id}
        />
        <Button
          label={t(isStarted ? 'home.continueRecord' : 'home.startRecord')}
          icon={PenLine}
          onPress={onOpen}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingTop: spacing.xxs,
    // Makes up for the thicker border, so that the times line up with the other cards'.
    paddingHorizontal: spacing.lg - 1,
    borderWidth: spacing.xxs,
    borderColor: colors.primary,
  },
  actions: { gap: spacing.md },
});
