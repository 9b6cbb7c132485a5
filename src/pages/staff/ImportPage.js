import { ImportHome } from './imports/ImportHome';
import { ImportSteps } from './imports/ImportSteps';

/** With an `id`, one file's preview, progress or report. @param {import('../navigation').PageProps} props */
export function ImportPage({ route, navigation }) {
  const id = route.params?.id;
  if (!id) return <ImportHome onOpen={(next) => navigation.navigate('Import', { id: next })} />;
  return (
    <ImportSteps
      id={id}
      onLeave={() => navigation.popTo('Import', {})}
      onReplace={(next) => navigation.replace('Import', { id: next })}
    />
  );
}
