import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { isBlank } from '../../domain/text';

/** Renders nothing when `allergies` is blank. Long text wraps, so that no allergen is hidden. */
export function AllergyBadge({
  allergies,
}: {
  allergies: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (isBlank(allergies)) {
    return null;
  }
  return (
    <View
      accessible
      role="note"
      aria-label={t('patients.allergyLabel', { allergies })}
      style={styles.frame}
    >
      <Badge label={allergies} tone="danger" icon={CircleAlert} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, alignItems: 'flex-start' },
});
