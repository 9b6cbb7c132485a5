import { Chip } from '../../../components/Choice';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { TOUCH_SIZE } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';

// prettier-ignore
const PALETTE = {
  Red: '#d22b2b', Orange: '#f28c28', Yellow: '#f7d13d', Green: '#3a9d4f', Teal: '#1a9c96',
  Blue: '#2f6fd6', Purple: '#7b46b8', Pink: '#f08bb4', Brown: '#7a4a2b', Gold: '#d4af37',
  Silver: '#c0c3c8', White: '#fafafa', Black: '#1a1a1a',
};

/** Nothing is drawn until the color is whole. @param {{ hex: string, size?: number }} props */
export function ColorDot({ hex, size = 20 }) {
  return /^#[0-9a-f]{6}$/i.test(hex) ? <Swatch colorHex={hex} size={size} /> : null;
}

/** @param {{ value: string, suggestion: string | null, error?: string, onChange: (hex: string) => void }} props */
export function ColorField({ value, suggestion, error, onChange }) {
  return (
    <>
      <Field
        label="Color code"
        placeholder="#2a9d8f"
        hint="Shop by color finds this variant by it."
        before={value ? <ColorDot hex={value} size={24} /> : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={7}
        value={value}
        onChangeText={onChange}
        error={error}
      />
      {suggestion && suggestion !== value ? (
        <Row>
          <Chip
            label="Use the photo's color"
            before={<ColorDot hex={suggestion} />}
            onPress={() => onChange(suggestion)}
          />
        </Row>
      ) : null}
      <Row wrap gap="none">
        {Object.entries(PALETTE).map(([name, hex]) => (
          <Touchable
            key={name}
            aria-label={name}
            onPress={() => onChange(hex)}
            style={{ padding: 6 }}
          >
            <ColorDot hex={hex} size={TOUCH_SIZE - 12} />
          </Touchable>
        ))}
      </Row>
    </>
  );
}
