import { MAX_CATALOG_FILE_BYTES } from '../../../../server/rules/limits.js';
import { Button } from '../../../components/Button';
import { pickFile } from '../../../platform/files';
import { useIsOffline } from '../../../state/connection';
import { useUploadCatalogMutation } from '../../../state/imports';
import { useAttempt } from '../../../state/toast';

/** @param {{ label: string, onUploaded: (id: string) => void }} props */
export function ChooseFileButton({ label, onUploaded }) {
  const [upload, { isLoading }] = useUploadCatalogMutation();
  const attempt = useAttempt();
  const isOffline = useIsOffline();

  async function choose() {
    const file = await pickFile();
    if (!file) return;
    if (file.blob.size > MAX_CATALOG_FILE_BYTES) {
      throw new Error(
        `That file is over ${MAX_CATALOG_FILE_BYTES / 2 ** 20} MB. Split it into smaller files.`,
      );
    }
    onUploaded((await upload(file).unwrap()).id);
  }

  return (
    <Button
      label={isLoading ? 'Uploading' : label}
      icon="document-text-outline"
      busy={isLoading}
      disabled={isOffline}
      onPress={() => attempt(choose())}
    />
  );
}
