import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Store } from '../../data/store/store';
import { exportFile } from '../../platform/export-file';
import type { OutgoingFile } from '../../platform/outgoing-file';
import { printPdf } from '../../platform/pdf/print-pdf';
import { CAN_DOWNLOAD, canSharePdf, shareFile } from '../../platform/share-file';
import { Button } from '../../ui/button';
import type { IconGlyph } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { useTheme } from '../../ui/theme';
import { useCommand } from '../common/use-command';

interface Destination {
  label: string;
  icon: IconGlyph;
  sendFile: (file: OutgoingFile) => Promise<void>;
}

export interface PdfActionsProps {
  /** `null` disables the buttons. */
  getFile: ((store: Store) => Promise<OutgoingFile>) | null;
  onExported?: () => unknown;
}

/** Print, download and share, as far as the device offers them. The last one is the main action. */
export function PdfActions({ getFile, onExported }: PdfActionsProps): ReactNode {
  const { t } = useLocalization();
  const { hasSidebar } = useTheme();
  const runCommand = useCommand();
  const destinations: Destination[] = [
    { label: t('pdfActions.print'), icon: Printer, sendFile: printPdf },
    CAN_DOWNLOAD && { label: t('pdfActions.download'), icon: Download, sendFile: exportFile },
    canSharePdf() && { label: t('common.share'), icon: Share, sendFile: shareFile },
  ].filter((destination) => destination !== false);

  async function exportPdf(store: Store, { sendFile }: Destination): Promise<void> {
    if (!getFile) return;
    await sendFile(await getFile(store));
    await onExported?.();
  }

  return (
    <Row justify="flex-end">
      {destinations.map((destination, index) => {
        const isMain = index === destinations.length - 1;
        return (
          <Button
            key={destination.label}
            label={destination.label}
            icon={destination.icon}
            variant={isMain ? 'primary' : 'secondary'}
            iconOnly={!isMain && !hasSidebar}
            disabled={getFile === null}
            onPress={() => runCommand(exportPdf, destination)}
            style={isMain && !hasSidebar && { flex: 1 }}
          />
        );
      })}
    </Row>
  );
}
