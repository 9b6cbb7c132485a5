import { ImportHome } from './imports/ImportHome';
import { ImportSteps } from './imports/ImportSteps';

/** With an `id`, one file's preview, progress or report. @param {import('../navigation').PageProps} props */
export function ImportPage({ route, navigation }) {
  const id = route.params?.id;
  const open = (/** @type {string | undefined} */ next) => navigation.setParams({ id: next });
  return id ? <ImportSteps key={id} id={id} onOpen={open} /> : <ImportHome onOpen={open} />;
}
