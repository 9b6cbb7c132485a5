import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { useOpenPath } from './navigation';

export function NotFoundPage() {
  const openPath = useOpenPath();
  return (
    <EmptyState icon="help-outline" title="Nothing here" text="That link may be old or mistyped.">
      <Button label="Search the store" onPress={() => openPath('/search')} />
    </EmptyState>
  );
}
