import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { StaleDataBanner } from '../../components/QueryState';
import { useOutboxItems } from '../../queries/outbox';
import type { Resource } from '../../queries/resource';
import { isVisitItem } from '../../sync/outbox/item';
import { spacing } from '../../theme';

interface Props {
  query: Resource<Visit[]>;
  style?: StyleProp<ViewStyle>;
}

/** Says when the shown visits are incomplete or old, and links to each queued visit write that the server refused. */
export function VisitNotices({ query, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusedItems = useOutboxItems().filter(
    item => isVisitItem(item) && item.needsAttention,
  );
  if (!query.error && refusedItems.length === 0) {
    return null;
  }
  return (
    <View style={[styles.notices, style]}>
      {query.error && query.isPartial ? (
        <Banner
          tone="neutral"
          icon={CloudOff}
          message={t('schedule.partial')}
        />
      ) : (
        <StaleDataBanner query={query} />
      )}
      {refusedItems.map(({ visit }) => (
        <Banner
          key={visit.id}
          tone="danger"
          message={t('schedule.refused', { name: visit.patientName })}
          onPress={() =>
            navigation.navigate('VisitForm', { visitId: visit.id })
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
