import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { findRecord } from '@/domain/catalog';
import { getPersonSample } from '@/domain/lines/sample-lines';
import { RELATIONS } from '@/domain/records';
import { MAX_LENGTHS, nameSchema, truncateText } from '@/domain/text-fields';
import { CardPreview } from '@/features/poster/card-preview';
import { useTextDraft } from '@/hooks/use-text-draft';
import { selectLineStyle } from '@/stores/line-selectors';
import { deletePerson, savePerson } from '@/stores/people-actions';
import { selectPeople } from '@/stores/people-selectors';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { EditorScreen } from './editor-screen';
import { EXAMPLE_NAME } from './example-entries';
import { RELATION_APPEARANCES } from './relations';

/** Edits the supporter with `personId`, or adds one when there is none. */
export function PersonEditor({ personId }: { personId?: string }): ReactNode {
  const runtime = useRuntime();
  const people = useAppState(selectPeople);
  const lineStyle = useAppState(selectLineStyle);
  const [person] = useState(personId ? findRecord(people, personId) : undefined);
  const initialRelation = person?.relation ?? 'partner';
  const [relation, setRelation] = useState(initialRelation);
  const name = useTextDraft(nameSchema, person?.name);
  const hasChanges = name.hasChanges || relation !== initialRelation;
  const previewName = truncateText(name.text, MAX_LENGTHS.name) || EXAMPLE_NAME;

  function saveDraft(): boolean {
    if (!name.validateText()) return false;
    if (hasChanges) savePerson(runtime, { id: person?.id, name: name.text, relation });
    return true;
  }

  return (
    <EditorScreen
      title={person ? 'Edit supporter' : 'New supporter'}
      hasChanges={hasChanges}
      onSave={saveDraft}
      deletion={
        person && {
          label: 'Delete supporter',
          question: `Delete ${person.name}?`,
          consequence: 'Your cards will stop naming them. Your habits and their reasons stay.',
          onDelete: () => deletePerson(runtime, person.id),
        }
      }
    >
      <TextField
        label="Name"
        value={name.text}
        onChangeText={name.setText}
        error={name.error}
        lengthLimit={MAX_LENGTHS.name}
        placeholder={EXAMPLE_NAME}
        autoFocus={!person}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Section title="Relation">
        <ChipGroup label="Relation">
          {RELATIONS.map((option) => (
            <View key={option} style={styles.relation}>
              <Chip
                label={RELATION_APPEARANCES[option].label}
                isSelected={option === relation}
                onPress={() => setRelation(option)}
              />
            </View>
          ))}
        </ChipGroup>
      </Section>
      <CardPreview
        sceneId={RELATION_APPEARANCES[relation].sceneId}
        line={getPersonSample({ name: previewName, relation }, lineStyle)}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  // At most three in a row, so that the fifth is not alone in the second.
  relation: { flexGrow: 1, minWidth: '30%' },
});
