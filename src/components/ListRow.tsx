import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRowContent({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
}: ContentProps): ReactElement {
  return (
    <>
      {leading}
      <View style={styles.text}>
        <Typography variant="label" color={titleColor}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textMuted">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

interface ListRowProps extends ContentProps {
  onPress?(): void;
  hidesChevron?: boolean;
}

/** A row of a `RowsCard` or a `Sheet`. */
export function ListRow({
  onPress,
  hidesChevron = false,
  ...content
}: ListRowProps): ReactElement {
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <ListRowContent {...content} />
      {!hidesChevron && <Icon source={ChevronRight} color="textDisabled" />}
    </Touchable>
  ) : (
    <View style={styles.row}>
      <ListRowContent {...content} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

export const listRowStyle = styles.row;
