import { launch, see } from './support/phone';

test('Acceptance 1: Empty store', async () => {
  await launch();
  expect(await see('No products yet')).toBeOnTheScreen();
});
