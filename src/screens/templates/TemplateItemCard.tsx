import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TemplateItem } from '../../api/schema.generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorAnchor } from '../../components/form/FormBody';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRowContent } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import {
  isEmptyItemDraft,
  isValidItemDraft,
  toTemplateItem,
  type ItemDraft,
} from '../../domain/templateDraft';
import { getItemText } from '../../domain/templateText';
import { sizes, spacing } from '../../theme';
import { TemplateItemInputs } from './TemplateItemInputs';

export function summarizeItem(item: TemplateItem): string {
  return item.choices?.length ? item.choices.join(' / ') : getItemText(item);
}

interface Props {
  draft: ItemDraft;
  title: string;
  showsErrors: boolean;
  isFirst: boolean;
  isLast: boolean;
  onChange(draft: ItemDraft): void;
  onMove(offset: -1 | 1): void;
  onRemove(): void;
}

export function TemplateItemCard({
  draft,
  title,
  showsErrors,
  isFirst,
  isLast,
  onChange,
  onMove,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isEmptyItemDraft(draft));
  const isInvalid = showsErrors && !isValidItemDraft(draft);
  // Stored rather than derived, so that correcting the error does not collapse the card while typing.
  if (isInvalid && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <ErrorAnchor invalid={isInvalid}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={[styles.row, styles.summary]}
          >
            <ListRowContent
              leading={
                <Icon
                  source={isExpanded ? ChevronDown : ChevronRight}
                  size={sizes.iconSmall}
                />
              }
              title={title}
              subtitle={isExpanded ? '' : summarizeItem(toTemplateItem(draft))}
            />
          </Touchable>
          <IconButton
            icon={ArrowUp}
            label={t('templates.item.moveUp', { label: title })}
            disabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('templates.item.moveDown', { label: title })}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
        </View>
        {isExpanded && (
          <>
            <TemplateItemInputs
              draft={draft}
              showsErrors={showsErrors}
              onChange={onChange}
            />
            <Button
              compact
              label={t('templates.item.remove')}
              icon={Trash}
              variant="link"
              onPress={onRemove}
            />
          </>
        )}
      </Card>
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, minHeight: sizes.touchTarget },
});
