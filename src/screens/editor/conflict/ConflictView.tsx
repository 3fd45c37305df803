import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitRecord } from '../../../api/schema.generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { FieldFrame } from '../../../components/FieldFrame';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionTitle } from '../../../components/SectionTitle';
import type { Instant } from '../../../domain/calendar';
import {
  applyChoices,
  CONFLICT_SIDES,
  getDefaultChoices,
  isTextField,
  listDifferingFields,
  mergeVersions,
  type ConflictField,
  type ConflictSide,
} from '../../../domain/recordConflict';
import {
  getRecordContent,
  type RecordContent,
} from '../../../domain/recordContent';
import {
  formatDateTime,
  formatTime,
  joinParts,
} from '../../../i18n/formatters';
import { useNow } from '../../../hooks/useNow';
import { useProfile } from '../../../queries/session';
import { useStaffName } from '../../../queries/staff';
import { useFieldDescriber } from '../useFieldDescriber';
import { TextComparison } from './TextComparison';

interface Props {
  patientName: string;
  localContent: RecordContent;
  localSavedAt: Instant | undefined;
  savedRecord: VisitRecord;
  isSending: boolean;
  /** Continues in the editor with both texts. */
  onMerge(content: RecordContent): void;
  onSubmit(content: RecordContent): void;
}

/** Lets the user choose between this device's content and the version that was saved first. */
export function ConflictView({
  patientName,
  localContent,
  localSavedAt,
  savedRecord,
  isSending,
  onMerge,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const now = useNow();
  const editorName = useStaffName()(savedRecord.editorId);
  const describeField = useFieldDescriber();
  const versions = {
    local: localContent,
    saved: getRecordContent(savedRecord),
  };
  const [choices, setChoices] = useState(() => getDefaultChoices(versions));
  const differingFields = listDifferingFields(versions);
  const valueFields = differingFields.filter(field => !isTextField(field));
  const textFields = differingFields.includes('handoverNote')
    ? (['body', 'handoverNote'] as const)
    : (['body'] as const);

  function chooseSide(field: ConflictField, side: ConflictSide): void {
    setChoices({ ...choices, [field]: side });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('editor.conflict.title')}
        subtitle={joinParts(patientName, formatDateTime(savedRecord.startedAt))}
        onBack={navigation.goBack}
      />
      <ScreenBody>
        <Banner
          tone="info"
          message={
            savedRecord.editorId === profile.id
              ? t('editor.conflict.savedBySelf')
              : t('editor.conflict.savedByOther', { name: editorName })
          }
        />
        {textFields.map(field => (
          <TextComparison
            key={field}
            title={describeField(localContent, field).label}
            localText={versions.local[field]}
            savedText={versions.saved[field]}
            captions={{
              local: `${formatTime(localSavedAt ?? now)} ${t('editor.conflict.self')}`,
              saved: `${formatTime(savedRecord.updatedAt)} ${editorName}`,
            }}
            choice={choices[field] ?? 'local'}
            onChoose={side => chooseSide(field, side)}
          />
        ))}
        {valueFields.length > 0 && (
          <SectionTitle title={t('editor.conflict.otherFields')} />
        )}
        {valueFields.map(field => {
          const { label } = describeField(localContent, field);
          return (
            <Card key={field}>
              <FieldFrame label={label}>
                <ChipGroup
                  label={label}
                  options={CONFLICT_SIDES.map(side => ({
                    value: side,
                    label: `${t(`editor.conflict.${side}`)} ${describeField(versions[side], field).text}`,
                  }))}
                  value={choices[field]}
                  onChange={side => chooseSide(field, side)}
                />
              </FieldFrame>
            </Card>
          );
        })}
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('editor.conflict.merge')}
          disabled={isSending}
          onPress={() => onMerge(mergeVersions(versions, choices))}
        />
        <Button
          label={t('editor.conflict.submit')}
          loading={isSending}
          onPress={() => onSubmit(applyChoices(versions, choices))}
        />
      </ScreenFooter>
    </Screen>
  );
}
