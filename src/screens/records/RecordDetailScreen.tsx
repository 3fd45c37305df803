import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryScreen';
import { StaleDataBanner } from '../../components/QueryState';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { getEditRestriction } from '../../domain/visitRecord';
import { formatDateTime } from '../../i18n/formatters';
import type { MainScreenProps } from '../../navigation/routes';
import { usePatient } from '../../queries/patients';
import { useRecord } from '../../queries/records';
import { useProfile } from '../../queries/session';
import { useStaffName } from '../../queries/staff';
import { RecordActions } from './RecordActions';
import { RecordSections } from './RecordSections';
import { RecordStatusBadge } from './RecordStatusBadge';

export function RecordDetailScreen({
  navigation,
  route,
}: MainScreenProps<'RecordDetail'>): ReactElement {
  const { t } = useTranslation();
  const { patientId, recordId } = route.params;
  const profile = useProfile();
  const getStaffName = useStaffName();
  const { data: patient } = usePatient(patientId);
  const query = useRecord(patientId, recordId);
  const record = query.data;

  if (!record) {
    return <QueryScreen title={t('records.detail.title')} query={query} />;
  }
  const { voiding, visitId } = record;
  const restriction = getEditRestriction(record, profile);
  return (
    <Screen>
      <ScreenHeader
        title={formatDateTime(record.startedAt)}
        subtitle={patient?.name}
        onBack={navigation.goBack}
        trailing={<RecordStatusBadge record={record} />}
      />
      <ScreenBody>
        <StaleDataBanner query={query} />
        {voiding && (
          <Banner
            tone="danger"
            icon={Ban}
            message={t('records.voiding.banner', {
              name: getStaffName(voiding.staffId),
              time: formatDateTime(voiding.voidedAt),
              reason: voiding.reason,
            })}
          />
        )}
        <RecordSections record={record} />
        <RecordActions record={record} />
      </ScreenBody>
      <ScreenFooter>
        {restriction ? (
          <Typography variant="caption" color="textMuted" centered>
            {t(`records.detail.restriction.${restriction}`)}
          </Typography>
        ) : (
          <Button
            label={t('records.detail.edit')}
            icon={Pencil}
            onPress={() =>
              navigation.navigate('RecordEditor', {
                patientId,
                visitId,
                recordId,
              })
            }
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
