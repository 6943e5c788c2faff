import X from 'lucide-react-native/icons/x';
import {
  createContext,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../button';
import { useLocalization } from '../localization';
import { Text } from '../text';
import { createStyles, RADIUS, SPACING } from '../theme';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;
const MAX_SHORT_MESSAGE_LENGTH = 30;

interface Toast {
  message: string;
  /** An error stays until it is closed or replaced. */
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

interface OutletState {
  toast: Toast | null;
  outletIds: string[];
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

const ShowToastContext = createContext<(toast: Toast | null) => void>(() => undefined);
const OutletContext = createContext<OutletState>({
  toast: null,
  outletIds: [],
  setOutletIds: () => undefined,
});

export function useToast(): (toast: Toast) => void {
  return use(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const outletState = useMemo(() => ({ toast, outletIds, setOutletIds }), [toast, outletIds]);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
    if (!toast || toast.isError) return;
    const isShort = !toast.action && toast.message.length <= MAX_SHORT_MESSAGE_LENGTH;
    const timeoutId = setTimeout(
      () => setToast(null),
      isShort ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <OutletContext value={outletState}>{children}</OutletContext>
      {toast && outletIds.length === 0 && <ToastView toast={toast} />}
    </ShowToastContext>
  );
}

/** A modal covers the root view, so each modal contains an outlet and the topmost shows the toast. */
export function ToastOutlet(): ReactNode {
  const { toast, outletIds, setOutletIds } = use(OutletContext);
  const outletId = useId();
  useEffect(() => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);
  return toast && outletIds.at(-1) === outletId && <ToastView toast={toast} />;
}

function ToastView({ toast: { message, isError, action } }: { toast: Toast }): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const setToast = use(ShowToastContext);
  const { bottom } = useSafeAreaInsets();

  function runAction(): void {
    setToast(null);
    action?.onPress();
  }

  return (
    <View style={[styles.container, { marginBottom: bottom }]}>
      <View role="alert" style={[styles.toast, isError && styles.error]}>
        <Text color={isError ? 'danger' : 'text'} style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="plain" label={action.label} onPress={runAction} />}
        <IconButton label={t('common.close')} icon={X} onPress={() => setToast(null)} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, hasSidebar }) => ({
  container: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    bottom: hasSidebar ? 80 : 148,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: hasSidebar ? undefined : '100%',
    maxWidth: 520,
    padding: SPACING.xs,
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    boxShadow: '0 8px 28px #0B121B40',
  },
  error: { backgroundColor: tones.danger.background, borderColor: colors.danger },
  message: { flexGrow: 1, flexShrink: 1, paddingEnd: SPACING.sm, paddingVertical: SPACING.sm },
}));
