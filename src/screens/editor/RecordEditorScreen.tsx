import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/QueryScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import type { MainScreenProps } from '../../navigation/routes';
import { useOpenedDraft } from '../../queries/drafts';
import { usePatient } from '../../queries/patients';
import { EditorSession } from './EditorSession';

type Props = MainScreenProps<'RecordEditor'>;

function EditorLoader({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const patientQuery = usePatient(route.params.patientId);
  // An unassigned patient leaves the cache. A remounted editor would restart from the draft as first opened.
  const patient = useLastDefined(patientQuery.data);
  const openedDraft = useOpenedDraft(route.params);

  if (patient && openedDraft.data) {
    return <EditorSession patient={patient} opened={openedDraft.data} />;
  }
  return (
    <QueryScreen
      title={patient?.name ?? t('editor.title')}
      query={patient ? openedDraft : patientQuery}
    />
  );
}

/** Returns how many screens lie above an editor that is already open for the same visit, or 0. */
function countScreensAboveEditor({ navigation, route }: Props): number {
  const { routes } = navigation.getState();
  const firstIndex = routes.findIndex(
    ({ name, params }) =>
      name === route.name &&
      params !== undefined &&
      'visitId' in params &&
      params.visitId === route.params.visitId,
  );
  return routes.findIndex(({ key }) => key === route.key) - firstIndex;
}

/** Two editors of one visit would overwrite each other's draft, so a second returns to the first. */
export function RecordEditorScreen(props: Props): ReactElement | null {
  const { navigation } = props;
  const [screenCount] = useState(() => countScreensAboveEditor(props));
  useEffect(() => {
    if (screenCount > 0) {
      navigation.pop(screenCount);
    }
  }, [navigation, screenCount]);
  return screenCount > 0 ? null : <EditorLoader {...props} />;
}
