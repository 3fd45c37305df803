import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InfoRow } from '../../../components/InfoRow';
import { Typography } from '../../../components/Typography';
import { spacing } from '../../../theme';
import { CallButton } from './CallButton';

interface Props {
  label: string;
  /** '' is shown as not set. */
  text: string;
  /** Each gets a call button; several are also written out, to tell the buttons apart. */
  phoneNumbers?: string[];
}

export function DetailRow({
  label,
  text,
  phoneNumbers = [],
}: Props): ReactElement {
  const { t } = useTranslation();
  const hasSeveralNumbers = phoneNumbers.length > 1;

  function renderLine(lineText: string, phoneNumber?: string): ReactElement {
    return (
      <View key={phoneNumber} style={styles.line}>
        <Typography
          selectable
          variant={lineText ? 'label' : 'caption'}
          color={lineText ? 'text' : 'textMuted'}
          style={styles.text}
        >
          {lineText || t('common.notSet')}
        </Typography>
        {phoneNumber ? (
          <CallButton
            name={`${label} ${phoneNumber}`}
            phoneNumber={phoneNumber}
          />
        ) : null}
      </View>
    );
  }

  return (
    <InfoRow label={label}>
      <View style={styles.lines}>
        {renderLine(text, hasSeveralNumbers ? undefined : phoneNumbers[0])}
        {hasSeveralNumbers &&
          phoneNumbers.map(phoneNumber => renderLine(phoneNumber, phoneNumber))}
      </View>
    </InfoRow>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
