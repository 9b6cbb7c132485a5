import { Field } from './Field';
import { Text } from './Text';

/** Dollars as typed. Read them with `parseDollars`. @param {Parameters<typeof Field>[0]} props */
export function MoneyField(props) {
  const sign = (
    <Text color="muted" aria-hidden style={{ marginRight: -8 }}>
      $
    </Text>
  );
  return <Field inputMode="decimal" autoComplete="off" before={sign} {...props} />;
}
