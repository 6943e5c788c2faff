import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileX from 'lucide-react-native/icons/file-x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { OutgoingFile } from '../../platform/outgoing-file';
import { FileViewer } from '../../platform/viewer/file-viewer';
import type { ViewerHandle } from '../../platform/viewer/viewer-types';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Spinner } from '../../ui/progress';
import { Text } from '../../ui/text';
import { createStyles, RADIUS, SPACING } from '../../ui/theme';

const ZOOM_STEP = 1.5;

interface ViewerProps {
  file: OutgoingFile;
  embedsAllFonts?: boolean;
  zoomsOnWheel?: boolean;
}

/** A PDF or an image with controls for pages and zoom. It fills its parent. */
export function Viewer({
  file: { name, mime, bytes },
  embedsAllFonts = false,
  zoomsOnWheel = false,
}: ViewerProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const viewerRef = useRef<ViewerHandle>(null);
  const [{ pageNumber, pageCount }, setPosition] = useState({ pageNumber: 0, pageCount: 0 });
  const [failedBytes, setFailedBytes] = useState<Uint8Array>();
  if (failedBytes === bytes) return <EmptyState icon={FileX} title={t('viewer.failed')} />;

  return (
    <View style={styles.frame}>
      <FileViewer
        ref={viewerRef}
        bytes={bytes}
        mime={mime}
        label={name}
        embedsAllFonts={embedsAllFonts}
        zoomsOnWheel={zoomsOnWheel}
        onPageChange={setPosition}
        onError={() => setFailedBytes(bytes)}
      />
      {pageCount === 0 ? (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      ) : (
        <Row gap="xs" style={styles.controls}>
          {pageCount > 1 && (
            <>
              <IconButton
                label={t('viewer.previousPage')}
                icon={ChevronUp}
                disabled={pageNumber === 1}
                onPress={() => viewerRef.current?.showPage(pageNumber - 1)}
              />
              <Text variant="caption" numeric>
                {isolateLeftToRight(`${pageNumber} / ${pageCount}`)}
              </Text>
              <IconButton
                label={t('viewer.nextPage')}
                icon={ChevronDown}
                disabled={pageNumber === pageCount}
                onPress={() => viewerRef.current?.showPage(pageNumber + 1)}
              />
            </>
          )}
          <IconButton
            label={t('viewer.zoomOut')}
            icon={ZoomOut}
            onPress={() => viewerRef.current?.zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            label={t('viewer.zoomIn')}
            icon={ZoomIn}
            onPress={() => viewerRef.current?.zoomBy(ZOOM_STEP)}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: tones.neutral.background },
  spinner: { position: 'absolute', alignSelf: 'center' },
  controls: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
