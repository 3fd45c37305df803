import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';

interface Props {
  icon: IconSource;
  title: string;
  value?: string;
  onPress(): void;
}

export function SettingsRow({
  icon,
  title,
  value,
  onPress,
}: Props): ReactElement {
  return (
    <ListRow
      leading={<Icon source={icon} />}
      title={title}
      trailing={
        value && (
          <Typography variant="caption" color="textMuted" style={styles.value}>
            {value}
          </Typography>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '45%' } });
