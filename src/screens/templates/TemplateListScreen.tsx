import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Template } from '../../api/schema.generated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { WrapRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../components/FloatingButton';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryState';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showErrorToast, showToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { listMissingStarterTemplates } from '../../domain/starterTemplates';
import { useAddStarterTemplates } from '../../queries/templateAdmin';
import { useTemplates } from '../../queries/templates';
import { spacing } from '../../theme';

function TemplateCard({
  template,
  onPress,
}: {
  template: Template;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { name, category, items } = template;
  return (
    <Card onPress={onPress} style={styles.card}>
      <WrapRow>
        <Typography variant="heading" style={styles.name}>
          {name}
        </Typography>
        {category ? <Badge label={category} /> : null}
        <View style={styles.spacer} />
        <Typography variant="caption" color="textMuted">
          {t('templates.itemCount', { value: items.length })}
        </Typography>
      </WrapRow>
      <Typography variant="caption" color="textMuted" numberOfLines={2}>
        {items.map(({ label }) => label).join(' / ')}
      </Typography>
    </Card>
  );
}

export function TemplateListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTemplates();
  const starterAddition = useAddStarterTemplates();
  const templates = query.data ?? [];
  const missingStarterNames = listMissingStarterTemplates(templates)
    .map(({ name }) => name)
    .join('、');

  function openForm(templateId?: string): void {
    navigation.navigate('TemplateForm', { templateId });
  }

  function addStarters(): void {
    starterAddition.mutate(undefined, {
      onSuccess: () => showToast(t('templates.starter.added')),
      onError: showErrorToast,
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Templates')} />
      <ScreenBody contentContainerStyle={templates.length > 0 && styles.list}>
        {query.data ? (
          <StaleDataBanner query={query} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
        {query.data?.length === 0 && (
          <EmptyState
            icon={ListChecks}
            title={t('templates.empty.title')}
            message={t('templates.empty.message', {
              names: missingStarterNames,
            })}
          >
            <Button
              label={t('templates.starter.add')}
              loading={starterAddition.isPending}
              onPress={addStarters}
            />
            <Button
              label={t('templates.empty.addOwn')}
              variant="secondary"
              onPress={openForm}
            />
          </EmptyState>
        )}
        {templates.map(template => (
          <TemplateCard
            key={template.id}
            template={template}
            onPress={() => openForm(template.id)}
          />
        ))}
        {templates.length > 0 && missingStarterNames !== '' && (
          <Button
            compact
            label={t('templates.starter.addMissing', {
              names: missingStarterNames,
            })}
            variant="link"
            loading={starterAddition.isPending}
            onPress={addStarters}
          />
        )}
      </ScreenBody>
      {templates.length > 0 && (
        <FloatingButton label={t('templates.add')} onPress={openForm} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  card: { gap: spacing.sm },
  name: { flexShrink: 1 },
  spacer: { flexGrow: 1 },
});
