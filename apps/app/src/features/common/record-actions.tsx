import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { useLocalization } from '../../ui/localization';

/** The edit and delete buttons in the header of a detail screen. */
export function RecordActions({
  editHref,
  onDelete,
}: {
  editHref?: string;
  onDelete: () => unknown;
}): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      {editHref !== undefined && (
        <IconButton label={t('common.edit')} icon={Pencil} href={editHref} />
      )}
      <IconButton label={t('common.delete')} icon={Trash} onPress={onDelete} />
    </>
  );
}
