import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Typography } from './Typography';

interface Props {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Typography
        role="heading"
        variant="label"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </Typography>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
