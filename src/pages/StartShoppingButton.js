import { Button } from '../components/Button';
import { useOpenPath } from './navigation';

/** The way out of an empty list. */
export function StartShoppingButton() {
  const openPath = useOpenPath();
  return <Button label="Start shopping" onPress={() => openPath('/')} />;
}
