import type { Point } from '@craftsman/domain/photos/geometry';
import { MAX_SHORT_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import {
  containsStroke,
  listSignatureProblems,
  type SignatureInput,
} from '@craftsman/domain/signing/signature-input';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Overlay } from '../../ui/overlays/overlay';
import { ToastOutlet } from '../../ui/overlays/toast';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { useFieldErrors } from '../common/use-field-errors';
import { renderSignaturePng } from './render-signature-png';
import { SignaturePad } from './signature-pad';

interface SignatureFormProps {
  defaultSignerName?: string;
  /** Stores the signature. The caller closes the sheet if that succeeds. */
  onSign: (signature: SignatureInput) => Promise<unknown>;
}

interface SignatureSheetProps extends SignatureFormProps {
  title: string;
  /** Stays in sight while `children` scroll, such as the total. */
  subtitle?: string;
  onClose: () => void;
  /** What is being signed. */
  children: ReactNode;
}

function SignatureForm({ defaultSignerName = '', onSign }: SignatureFormProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const [isDrawing, setIsDrawing] = useState(false);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const [signerName, setSignerName] = useState(defaultSignerName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const problems = listSignatureProblems(containsStroke(strokes), signerName);
  const getFieldError = useFieldErrors(isSubmitted ? problems : []);

  async function submitSignature(): Promise<void> {
    setIsSubmitted(true);
    if (problems.length === 0) await onSign({ pngBytes: renderSignaturePng(strokes), signerName });
  }

  return (
    <ScrollView
      scrollEnabled={!isDrawing}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
    >
      <TextField
        label={t('signing.signerName')}
        value={signerName}
        onChange={setSignerName}
        error={getFieldError('signerName')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <SignaturePad
        strokes={strokes}
        onChange={setStrokes}
        onDrawingChange={setIsDrawing}
        error={getFieldError('strokes')}
      />
      <Button
        variant="primary"
        icon={Check}
        label={t('signing.confirm')}
        onPress={submitSignature}
      />
    </ScrollView>
  );
}

/** Fills the screen while it is mounted. Render it inside `CustomerLanguage`. */
export function SignatureSheet({
  title,
  subtitle,
  onClose,
  children,
  ...formProps
}: SignatureSheetProps): ReactNode {
  const { t, language, direction } = useLocalization();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <SafeAreaView
          lang={language}
          dir={direction}
          style={[styles.fill, Platform.OS !== 'web' && { direction }]}
        >
          <Row justify="space-between" style={styles.header}>
            <Column flex={1}>
              <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
                {title}
              </Text>
              {!!subtitle && <Text bold>{subtitle}</Text>}
            </Column>
            <IconButton label={t('common.close')} icon={X} onPress={onClose} />
          </Row>
          <View style={[styles.fill, isLandscape && styles.sideBySide]}>
            <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.summary}>
              {children}
            </ScrollView>
            <View style={[styles.formPane, isLandscape ? styles.paneAtEnd : styles.paneAtBottom]}>
              <SignatureForm {...formProps} />
            </View>
          </View>
        </SafeAreaView>
        <ToastOutlet />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    padding: SPACING.xs,
    paddingStart: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  sideBySide: { flexDirection: 'row' },
  summary: { padding: SPACING.lg, gap: SPACING.lg },
  formPane: { flex: 1.25, borderColor: colors.divider, backgroundColor: colors.card },
  paneAtEnd: { borderStartWidth: 1 },
  paneAtBottom: { borderTopWidth: 1 },
  form: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg, gap: SPACING.sm },
}));
