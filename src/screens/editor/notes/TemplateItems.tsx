import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TemplateItem } from '../../../api/schema.generated';
import { RowsCard } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ChipGroup } from '../../../components/Chip';
import { Typography } from '../../../components/Typography';
import { getItemText, listItemTexts } from '../../../domain/templateText';
import { spacing } from '../../../theme';

/** `oldText` is undefined when an item is selected, and `newText` when it is deselected. */
export interface ItemChange {
  oldText: string | undefined;
  newText: string | undefined;
}

interface Props {
  items: TemplateItem[];
  /** What the selected items wrote to the body. */
  selectedTexts: string[];
  onChange(change: ItemChange): void;
}

export function TemplateItems({
  items,
  selectedTexts,
  onChange,
}: Props): ReactElement {
  return (
    <RowsCard>
      {items.map((item, index) => {
        const oldText = listItemTexts(item).find(text =>
          selectedTexts.includes(text),
        );
        const toggleText = (text: string): void =>
          onChange({ oldText, newText: text === oldText ? undefined : text });
        return item.choices?.length ? (
          <View key={index} style={styles.choices}>
            <Typography variant="label">{item.label}</Typography>
            <ChipGroup
              label={item.label}
              options={item.choices.map(choice => ({
                value: getItemText(item, choice),
                label: choice,
              }))}
              value={oldText}
              onChange={toggleText}
            />
          </View>
        ) : (
          <CheckboxRow
            key={index}
            title={item.label}
            checked={oldText !== undefined}
            onChange={() => toggleText(getItemText(item))}
          />
        );
      })}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm, paddingVertical: spacing.md },
});
