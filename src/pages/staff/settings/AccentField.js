import { Chip } from '../../../components/Choice';
import { Field } from '../../../components/Field';
import { Column, Row } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { ColorDot } from '../productEditor/ColorField';

const SUGGESTIONS = {
  Berry: '#a3245c',
  Plum: '#6d3a9c',
  Indigo: '#33499f',
  Teal: '#0f6b6b',
  Moss: '#4a6320',
  Rust: '#a4431c',
};

/** @param {{ value: string, onChangeText: (text: string) => void, error?: string }} field */
export function AccentField(field) {
  return (
    <Column gap="s">
      <Field
        label="Accent color"
        hint="For buttons and links. It is darkened or lightened where it would be hard to read."
        autoCapitalize="none"
        autoCorrect={false}
        before={<ColorDot size={18} hex={field.value} />}
        {...field}
      />
      <Row wrap role="radiogroup" aria-label="Suggested accents">
        {Object.entries(SUGGESTIONS).map(([name, color]) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            before={<Swatch size={18} colorHex={color} />}
            selected={field.value.toLowerCase() === color}
            onPress={() => field.onChangeText(color)}
          />
        ))}
      </Row>
    </Column>
  );
}
