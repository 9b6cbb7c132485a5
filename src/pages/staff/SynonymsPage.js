/** @import { SynonymGroup } from '../../../server/rules/shapes/search.js' */
import { useState } from 'react';
import { synonymRules } from '../../../server/rules/search.js';
import { counted } from '../../../server/rules/wording.js';
import { Button, IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useConfirm } from '../../components/Confirm';
import { Field } from '../../components/Field';
import { Card, Column, Row, Section } from '../../components/Layout';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { SideBySide } from '../../components/SideBySide';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../state/connection';
import {
  useDeleteSynonymsMutation,
  useMissedSearchesQuery,
  useSaveSynonymsMutation,
  useSynonymsQuery,
} from '../../state/synonyms';
import { useAttempt } from '../../state/toast';
import { useDiscardQuestion } from '../navigation';
import { useForm } from '../useForm';

export function SynonymsPage() {
  const groups = useSynonymsQuery();
  return (
    <Loadable query={groups}>
      {({ items }) => (
        <Page width="wide" onRefresh={groups.refetch}>
          <SideBySide
            main={
              <>
                <Card>
                  <Text color="muted">
                    A search for any word in a group also finds the others. Plurals and small
                    misspellings need no synonym.
                  </Text>
                  <GroupForm />
                </Card>
                <Section title={counted(items.length, 'group')}>
                  <Column gap="xs">
                    {items.map((group) => (
                      <Group key={group.id} group={group} />
                    ))}
                  </Column>
                </Section>
              </>
            }
            aside={<MissedSearches />}
          />
        </Page>
      )}
    </Loadable>
  );
}

/**
 * Adds a group, or with `id` changes one.
 * @param {{ id?: string, terms?: string, onDone?: () => void }} props
 */
function GroupForm({ id, terms = '', onDone }) {
  const [save] = useSaveSynonymsMutation();
  const isOffline = useIsOffline();
  const form = useForm({
    initial: { terms },
    rules: synonymRules,
    async onSubmit(values) {
      await save({ id, ...values }).unwrap();
      form.reset();
      onDone?.();
    },
  });
  useDiscardQuestion(form.hasUnsavedChanges && form.values.terms !== '');
  return (
    <Column gap="s">
      <Field
        label={onDone ? 'Words in this group' : 'Words that mean the same'}
        hint="With commas between them, like: ab, aurora borealis"
        autoCapitalize="none"
        autoFocus={Boolean(onDone)}
        onSubmitEditing={form.submit}
        {...form.field('terms')}
      />
      <Callout tone="bad" text={form.error} />
      <Row gap="m">
        <Button
          small
          label={onDone ? 'Save' : 'Add synonyms'}
          busy={form.isBusy}
          disabled={isOffline}
          onPress={form.submit}
        />
        {onDone && <Button small kind="quiet" label="Cancel" onPress={onDone} />}
      </Row>
    </Column>
  );
}

/** @param {{ group: SynonymGroup }} props */
function Group({ group: { id, terms } }) {
  const [isEditing, setIsEditing] = useState(false);
  const [deleteGroup] = useDeleteSynonymsMutation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const list = terms.join(', ');

  async function remove() {
    const text = `Search will no longer treat these alike: ${list}.`;
    if (await confirm({ title: 'Delete this group?', text, yes: 'Delete', isDangerous: true })) {
      await attempt(deleteGroup(id), 'Synonyms deleted');
    }
  }

  if (isEditing) return <GroupForm id={id} terms={list} onDone={() => setIsEditing(false)} />;
  return (
    <Row gap="none">
      <Text style={{ flex: 1 }}>{list}</Text>
      <IconButton icon="create-outline" label={`Edit ${list}`} onPress={() => setIsEditing(true)} />
      <IconButton icon="trash-outline" color="muted" label={`Delete ${list}`} onPress={remove} />
    </Row>
  );
}

function MissedSearches() {
  const missed = useMissedSearchesQuery();
  const [chosen, setChosen] = useState('');
  return (
    <Section title="Searches with no match">
      <Loadable query={missed}>
        {({ items }) => (
          <Column gap="xs">
            {items.length === 0 && <Text color="muted">None so far.</Text>}
            {items.map(({ query, count }) =>
              query === chosen ? (
                <GroupForm key={query} terms={`${query}, `} onDone={() => setChosen('')} />
              ) : (
                <Row key={query} gap="m">
                  <Text style={{ flex: 1 }}>{query}</Text>
                  <Text variant="small" color="muted">
                    {counted(count, 'time')}
                  </Text>
                  <Button
                    small
                    kind="quiet"
                    label="Add a synonym"
                    aria-label={`Add a synonym for ${query}`}
                    onPress={() => setChosen(query)}
                  />
                </Row>
              ),
            )}
          </Column>
        )}
      </Loadable>
    </Section>
  );
}
