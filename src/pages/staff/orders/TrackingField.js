import { Field } from '../../../components/Field';

/** @param {Partial<Parameters<typeof Field>[0]>} props */
export function TrackingField(props) {
  return (
    <Field
      label="Tracking number"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      maxLength={100}
      {...props}
    />
  );
}
