import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Divider } from '../../../components/Card';
import { Checkmark } from '../../../components/CheckboxRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import {
  CONFLICT_SIDES,
  type ConflictSide,
} from '../../../domain/recordConflict';
import { compareTexts } from '../../../domain/textDiff';
import { colors, radii, spacing } from '../../../theme';

interface Props {
  title: string;
  localText: string;
  savedText: string;
  /** When and by whom each side was written. */
  captions: Record<ConflictSide, string>;
  choice: ConflictSide | undefined;
  onChoose(side: ConflictSide): void;
}

/** Both texts side by side, each with the sentences marked that the other lacks. */
export function TextComparison({
  title,
  localText,
  savedText,
  captions,
  choice,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const spans = useMemo(
    () => compareTexts(localText, savedText),
    [localText, savedText],
  );
  return (
    <>
      <SectionTitle title={title} />
      <View role="radiogroup" aria-label={title} style={styles.row}>
        {CONFLICT_SIDES.map(side => (
          <Touchable
            key={side}
            role="radio"
            aria-checked={side === choice}
            onPress={() => onChoose(side)}
            style={[styles.card, side === choice && styles.chosen]}
          >
            <View style={styles.header}>
              <Checkmark checked={side === choice} />
              <View style={styles.titles}>
                <Typography variant="label">
                  {t(`editor.conflict.${side}`)}
                </Typography>
                <Typography variant="caption" color="textMuted">
                  {captions[side]}
                </Typography>
              </View>
            </View>
            <Divider />
            <Typography color={spans[side].length > 0 ? 'text' : 'textMuted'}>
              {spans[side].length === 0 && t('editor.conflict.none')}
              {spans[side].map(({ text, differs }, index) => (
                <Text
                  key={index}
                  testID={differs ? 'difference' : undefined}
                  style={differs && styles.difference}
                >
                  {text}
                </Text>
              ))}
            </Typography>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: spacing.xxs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  difference: { fontWeight: '600', backgroundColor: colors.highlight },
});
