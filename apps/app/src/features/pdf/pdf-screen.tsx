import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen, type ScreenProps } from '../../ui/screen';
import { createStyles, SPACING } from '../../ui/theme';
import { PdfActions, type PdfActionsProps } from './pdf-actions';
import { PdfPreview } from './pdf-preview';
import { usePdf, type PdfSource } from './use-pdf';

interface PdfScreenProps<Data>
  extends
    PdfSource<Data>,
    Pick<PdfActionsProps, 'onExported'>,
    Pick<ScreenProps, 'title' | 'subtitle' | 'backHref' | 'actions'> {
  /** Creates the file to hand out, where that differs from the preview. */
  createFinalFile?: NonNullable<PdfActionsProps['getFile']>;
  /** Options. They stand beside the preview on a desktop, and above it on a phone. */
  children?: ReactNode;
}

/** A screen that previews a PDF and lets the user print, download or share it. */
export function PdfScreen<Data>({
  template,
  data,
  letterhead,
  createFinalFile,
  onExported,
  children,
  ...screenProps
}: PdfScreenProps<Data>): ReactNode {
  const styles = useStyles();
  const pdf = usePdf({ template, data, letterhead });
  const { file, isCurrent } = pdf;
  const getFile = file && isCurrent ? (createFinalFile ?? (async () => file)) : null;
  return (
    <Screen
      {...screenProps}
      width="full"
      scrolls={false}
      footer={<PdfActions getFile={getFile} onExported={onExported} />}
    >
      <View style={styles.body}>
        {children && (
          <ScrollView style={styles.options} contentContainerStyle={styles.optionsContent}>
            {children}
          </ScrollView>
        )}
        <View style={styles.preview}>
          <PdfPreview pdf={pdf} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ hasSplitView, hasSidebar }) => ({
  body: { flex: 1, flexDirection: hasSplitView ? 'row' : 'column' },
  options: hasSplitView ? { flexGrow: 0, width: 380 } : { flexGrow: 0, maxHeight: '60%' },
  optionsContent: {
    gap: SPACING.md,
    paddingHorizontal: hasSidebar ? SPACING.xl : SPACING.lg,
    paddingBottom: SPACING.md,
  },
  preview: { flex: 1 },
}));
