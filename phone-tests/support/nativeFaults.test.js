import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, View } from 'react-native';
import { nativeFaults } from './nativeFaults';

const Count = ({ of }) => of && <Text>{of}</Text>;

test('what only a browser accepts is found', () => {
  render(
    <View role="textbox" style={{ height: '100vh' }}>
      <Count of={0} />
      <Pressable role="link" aria-label="Card">
        <Pressable role="button" aria-label="Heart" />
      </Pressable>
      <Pressable role="button">
        <Text>{'\uf36a'}</Text>
      </Pressable>
    </View>,
  );
  expect(nativeFaults(screen.UNSAFE_root)).toEqual([
    '"0" is outside a Text',
    'Phones have no role "textbox"',
    'Phones have no style height: 100vh',
    '"Card" hides "Heart" from VoiceOver',
    'A button has no name',
  ]);
});
