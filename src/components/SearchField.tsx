import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import throttle from 'lodash.throttle';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { TextBox, type TextInputHandle } from './TextBox';
import { Touchable } from './Touchable';

const THROTTLE_INTERVAL_MS = 150;

interface Props {
  placeholder: string;
  /** Throttled. Must keep its identity between renders, as a state setter does. */
  onSearch(query: string): void;
}

export function SearchField({ placeholder, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInputHandle>(null);
  const [hasText, setHasText] = useState(false);
  const reportQuery = useMemo(
    () => throttle(onSearch, THROTTLE_INTERVAL_MS),
    [onSearch],
  );
  useEffect(() => () => reportQuery.cancel(), [reportQuery]);

  function changeText(text: string): void {
    setHasText(text !== '');
    reportQuery(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    changeText('');
  }

  return (
    <TextBox
      ref={inputRef}
      role="searchbox"
      label={placeholder}
      placeholder={placeholder}
      returnKeyType="search"
      autoCapitalize="none"
      onChangeText={changeText}
      leading={<Icon source={Search} />}
      trailing={
        hasText && (
          <Touchable
            aria-label={t('common.clear')}
            onPress={clearText}
            style={styles.clearButton}
          >
            <Icon source={X} />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
  },
});
