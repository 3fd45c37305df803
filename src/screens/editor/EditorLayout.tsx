import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Patient, Visit } from '../../api/schema.generated';
import { Deferred } from '../../components/Deferred';
import { FormBody } from '../../components/form/FormBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';
import { EditorHeader } from './EditorHeader';
import {
  SECTION_NAMES,
  useSectionScroll,
  type SectionName,
} from './useSectionScroll';

export interface EditorLayoutHandle {
  jumpToSection(name: SectionName): void;
}

interface Props {
  ref: Ref<EditorLayoutHandle>;
  visit: Visit;
  patient: Patient;
  /** Each increase scrolls to the first invalid field. */
  failureCount: number;
  /** Elements, so that scrolling past a section re-renders the header alone. */
  sections: Record<SectionName, ReactNode>;
}

/** The header and the one scrolling page that its segments jump around. */
export function EditorLayout({
  ref,
  visit,
  patient,
  failureCount,
  sections,
}: Props): ReactElement {
  const { t } = useTranslation();
  const scroll = useSectionScroll();
  const { jumpToSection } = scroll;
  // An editor that opens on a refused field scrolls to it at once, so that field must be mounted.
  const [defersSections] = useState(failureCount === 0);
  useImperativeHandle(ref, () => ({ jumpToSection }), [jumpToSection]);

  return (
    <>
      <EditorHeader visit={visit} patient={patient}>
        <SegmentedControl
          label={t('editor.sections.label')}
          options={SECTION_NAMES.map(name => ({
            value: name,
            label: t(`editor.sections.${name}`),
          }))}
          value={scroll.activeName}
          onChange={jumpToSection}
        />
      </EditorHeader>
      <FormBody
        failureCount={failureCount}
        scrollRef={scroll.scrollRef}
        onScroll={scroll.trackScroll}
      >
        {SECTION_NAMES.map(name => (
          <View
            key={name}
            onLayout={event =>
              scroll.setSectionHeight(name, event.nativeEvent.layout.height)
            }
            style={styles.section}
          >
            {name === 'vitals' || !defersSections ? (
              sections[name]
            ) : (
              <Deferred>{sections[name]}</Deferred>
            )}
          </View>
        ))}
      </FormBody>
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
