/** @import { TagsDraft } from './productDraft' */
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';

/** @param {{ value: TagsDraft, error?: string, onChange: (tags: TagsDraft) => void }} props */
export function TagsFields({ value, error, onChange }) {
  /** @param {keyof TagsDraft} kind */
  const typing = (kind) => ({
    value: value[kind],
    onChangeText: (/** @type {string} */ text) => onChange({ ...value, [kind]: text }),
    autoCapitalize: /** @type {const} */ ('none'),
  });
  return (
    <>
      <Row gap="m">
        <Field fill label="Colors" placeholder="teal, gold" {...typing('colors')} />
        <Field fill label="Finishes" placeholder="holographic" {...typing('finishes')} />
      </Row>
      <Field
        label="Other tags"
        hint="With commas between. Search finds them all."
        error={error}
        {...typing('others')}
      />
    </>
  );
}
