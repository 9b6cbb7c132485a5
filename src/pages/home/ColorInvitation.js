import { Button } from '../../components/Button';
import { Card, Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { space, useIsWide } from '../../components/theme';
import { COLOR_FAMILIES } from '../browse/palette';
import { ShadeRow } from '../browse/ShadeRow';
import { usePageNavigation } from '../navigation';

export function ColorInvitation() {
  const navigation = usePageNavigation();
  const isWide = useIsWide();
  return (
    <Card style={isWide && { padding: space.xl }}>
      <Row align="flex-start">
        <Column gap="xs" fill>
          <Text variant={isWide ? 'title' : 'heading'} aria-level={2}>
            Start with a color
          </Text>
          <Text variant="small" color="muted">
            Pick a shade, and see the nearest in every material.
          </Text>
        </Column>
        <Button
          small
          kind="quiet"
          label="Shop by color"
          onPress={() => navigation.navigate('ShopByColor')}
        />
      </Row>
      <ShadeRow
        label="Colors"
        shades={COLOR_FAMILIES}
        inOneRow={isWide}
        onChoose={(nearColor) => navigation.navigate('ShopByColor', { nearColor })}
      />
    </Card>
  );
}
