import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Card, Stitch } from '../components/Layout';
import { space, useIsWide } from '../components/theme';
import { COLOR_FAMILIES } from './browse/palette';
import { ProductBrowser } from './browse/ProductBrowser';
import { ScreenColorNote } from './browse/ScreenColorNote';
import { ShadeRow } from './browse/ShadeRow';

/** @param {import('./navigation').PageProps} props */
export function ShopByColorPage({ route, navigation }) {
  const linked = route.params?.nearColor?.toLowerCase() ?? '';
  const nearColor = /^[0-9a-f]{6}$/.test(linked) ? linked : COLOR_FAMILIES[0].hex;
  const family = COLOR_FAMILIES.find(({ shades }) => shades.some(({ hex }) => hex === nearColor));
  const choose = (/** @type {string} */ hex) => navigation.setParams({ nearColor: hex });

  const picker = (
    <>
      <Card gap="s" style={{ padding: space.s }}>
        <ShadeRow
          label="Color"
          shades={COLOR_FAMILIES}
          chosenHex={family?.hex ?? nearColor}
          onChoose={choose}
          inOneRow={useIsWide()}
        />
        <Stitch />
        <ShadeRow
          label="Shade"
          shades={family?.shades ?? [{ name: `#${nearColor}`, hex: nearColor }]}
          chosenHex={nearColor}
          onChoose={choose}
        />
      </Card>
      <ScreenColorNote />
    </>
  );

  return (
    <ProductBrowser
      fixed={{ nearColor }}
      header={picker}
      empty={
        <EmptyState
          icon="color-palette-outline"
          title="No colors yet"
          text="Products show here once they have been given a color."
        >
          <Button label="See all products" onPress={() => navigation.navigate('AllProducts')} />
        </EmptyState>
      }
    />
  );
}
