import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Patient, Visit } from '../../api/schema.generated';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { HeaderBar } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { getTokyoDate } from '../../domain/calendar';
import { formatShortDate, joinParts } from '../../i18n/formatters';
import { GRID_MAX_FONT_SCALE, sizes, spacing } from '../../theme';
import { AllergyBadge } from '../patients/AllergyBadge';

/** A longer list of allergies scrolls, so that it never crowds out the form. */
const ALLERGIES_MAX_HEIGHT = 80;

interface Props {
  visit: Visit;
  patient: Patient;
  children?: ReactNode;
}

/** The patient's name, which opens their detail, and their allergies. */
export function EditorHeader({
  visit,
  patient,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = joinParts(
    formatShortDate(getTokyoDate(visit.start)),
    t(`common.visitType.${visit.visitType}`),
  );
  return (
    <HeaderBar>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <View style={styles.summary}>
          <Touchable
            role="link"
            aria-label={joinParts(
              patient.name,
              subtitle,
              t('editor.patientDetail'),
            )}
            onPress={() =>
              navigation.navigate('PatientDetail', { patientId: patient.id })
            }
            style={styles.titles}
          >
            <View style={styles.nameRow}>
              <Typography
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
                style={styles.name}
              >
                {patient.name}
              </Typography>
              <Icon source={ChevronRight} size={sizes.iconSmall} />
            </View>
            <Typography
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {subtitle}
            </Typography>
          </Touchable>
          <ScrollView style={styles.allergies}>
            <AllergyBadge allergies={patient.allergies} />
          </ScrollView>
        </View>
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  titles: { maxWidth: '100%', minHeight: sizes.touchTarget },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  name: { flexShrink: 1 },
  allergies: { flexGrow: 0, maxWidth: '100%', maxHeight: ALLERGIES_MAX_HEIGHT },
});
