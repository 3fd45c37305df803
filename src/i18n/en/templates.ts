import type { templates as source } from '../ja/templates';

export const templates: typeof source = {
  add: 'New template',
  itemCount: 'Items: {{value}}',
  empty: {
    title: 'No templates yet',
    message:
      'With templates, staff write a record by tapping items. You can edit the Japanese starter set ({{names}}) after adding it.',
    addOwn: 'Write my own',
  },
  starter: {
    add: 'Add the starter set',
    addMissing: 'Add from the starter set: {{names}}',
    added: 'Starter set added',
  },
  editTitle: 'Edit template',
  name: 'Name',
  namePlaceholder: 'e.g. Basic observation',
  category: 'Category',
  categoryPlaceholder: 'e.g. Observation',
  items: 'Items',
  addItem: 'Add item',
  noItems: 'Enter at least one item',
  invalidItems: 'Some items need correcting',
  item: {
    untitled: 'Item {{position}}',
    label: 'Label',
    labelPlaceholder: 'e.g. Skin condition',
    text: 'Text for the record',
    textPlaceholder: 'e.g. Alert and talkative.',
    textHint: 'If empty, the label is used',
    choices: 'Choices',
    choicesPlaceholder: 'e.g. intact\nredness\nwound',
    choicesHint: 'Optional. Put each choice on its own line',
    tooManyChoices: 'Use at most {{limit}} choices',
    choiceTooLong: 'Use at most {{limit}} characters for each choice',
    preview: 'The record will read',
    choicesPreview: 'The record will read (choices: {{value}})',
    moveUp: 'Move {{label}} up',
    moveDown: 'Move {{label}} down',
    remove: 'Delete this item',
    removeTitle: 'Delete “{{label}}”?',
    removeMessage: 'Once you save the template, it can no longer be chosen.',
  },
  delete: {
    action: 'Delete template',
    title: 'Delete “{{name}}”?',
    message:
      'Nobody can choose it in the editor any more. Existing records do not change.',
    done: 'Template deleted',
  },
  conflict: {
    title: 'Changed on another device',
    message:
      'This version was saved on {{time}}. What you entered is still on this screen.',
    overwrite: 'Overwrite with mine',
    reload: 'Discard mine and open theirs',
    deleted:
      'This template was deleted on another device. Save again to add it as a new template.',
  },
};
