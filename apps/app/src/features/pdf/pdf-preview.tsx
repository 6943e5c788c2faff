import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { ProgressBar } from '../../ui/progress';
import { SPACING } from '../../ui/theme';
import type { PdfState } from './use-pdf';
import { Viewer } from './viewer';

/** Shows the real PDF, the progress towards it, or why there is none. It fills its parent. */
export function PdfPreview({
  pdf: { file, problems, progress, retry },
}: {
  pdf: PdfState;
}): ReactNode {
  const { t, translateProblem } = useLocalization();
  if (file) return <Viewer file={file} embedsAllFonts />;
  return (
    <Column flex={1} justify="center" style={styles.status}>
      {problems.length > 0 ? (
        <Banner
          tone="warning"
          message={problems.map(translateProblem).join('\n')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <ProgressBar label={t('pdfActions.creating')} fraction={progress} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'center', width: '100%', maxWidth: 440, padding: SPACING.lg },
});
