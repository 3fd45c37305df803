import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VisitRecord } from '../../../api/schema.generated';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import type { RecordContent } from '../../../domain/recordContent';
import { appendText } from '../../../domain/templateText';
import { isBlank } from '../../../domain/text';
import { sizes, spacing } from '../../../theme';
import { ContentTextField } from './ContentTextField';
import { LastRecordButton } from './LastRecordButton';
import { TemplatePanel } from './TemplatePanel';

interface Props {
  /** The patient's earlier records, newest first. */
  history: VisitRecord[];
}

export function NotesSection({ history }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm<RecordContent>();
  const [writeCount, setWriteCount] = useState(0);
  const lastRecord = history.find(record => !isBlank(record.body));

  function editBody(edit: (body: string) => string): void {
    form.change('body', edit(form.getState().values.body));
    setWriteCount(count => count + 1);
  }

  /** Erasing the text also deselects the items, or they would let an empty record through. */
  function deselectErasedTemplates(body: string): void {
    if (isBlank(body)) {
      form.change('templateIds', []);
    }
  }

  return (
    <>
      <TemplatePanel history={history} onEditBody={editBody} />
      <Card style={styles.card}>
        <ContentTextField
          name="body"
          label={t('editor.body.label')}
          placeholder={t('editor.body.placeholder')}
          writeCount={writeCount}
          onChangeText={deselectErasedTemplates}
          style={styles.body}
          action={
            lastRecord && (
              <LastRecordButton
                record={lastRecord}
                onInsert={text => editBody(body => appendText(body, text))}
              />
            )
          }
        />
        <View style={styles.hint}>
          <Icon source={Mic} color="textMuted" size={sizes.iconSmall} />
          <Typography
            variant="caption"
            color="textMuted"
            style={styles.hintText}
          >
            {t('editor.body.dictationHint')}
          </Typography>
        </View>
        <ContentTextField
          name="handoverNote"
          label={t('editor.handover.label')}
          placeholder={t('editor.handover.placeholder')}
          style={styles.handover}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  body: { minHeight: 2.5 * sizes.control },
  handover: { minHeight: sizes.control },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hintText: { flex: 1 },
});
