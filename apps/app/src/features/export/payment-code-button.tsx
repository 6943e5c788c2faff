import type { PrintableDocument } from '@craftsman/domain/documents/printable-document';
import { subtractAmount } from '@craftsman/domain/money/decimal';
import { createPaymentCode, type PaymentCode } from '@craftsman/domain/qr-bill/payment-code';
import { createPaymentRequest } from '@craftsman/paperwork/pdf/templates/document';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import Svg, { Path, Rect } from 'react-native-svg';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { FIXED_COLORS, RADIUS, SPACING, useTheme } from '../../ui/theme';

const CODE_SIZE = 264;
/** The standard's proportion: 7 mm on a code of 46 mm. */
const CROSS_SIZE = (CODE_SIZE * 7) / 46;

function CodeImage({ code, label }: { code: PaymentCode; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <QrCode value={code.payload} size={CODE_SIZE} ecl="M" />
      {code.standard === 'swiss' && (
        <Svg width={CROSS_SIZE} height={CROSS_SIZE} viewBox="0 0 7 7" style={styles.cross}>
          <Rect width={7} height={7} fill="black" stroke="white" />
          <Path d="M3.5 1.55v3.9M1.55 3.5h3.9" stroke="white" strokeWidth={1.17} />
        </Svg>
      )}
    </View>
  );
}

interface PaymentCodeButtonProps extends PrintableDocument {
  /** Resolves to whether the invoice is issued. A draft must not be paid. */
  ensureIssued: () => Promise<boolean>;
}

/** Shows the code for the open amount, for the customer to scan from the screen. */
export function PaymentCodeButton({
  document,
  letterhead,
  ensureIssued,
}: PaymentCodeButtonProps): ReactNode {
  const { t, formats } = useLocalization();
  const { hasSidebar } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const openAmount = subtractAmount(document.total, document.settledAmount);
  const code = createPaymentCode(letterhead, createPaymentRequest(document, openAmount));
  if (!code) return null;

  const label = t('documentExport.paymentCode');
  return (
    <>
      <Button
        label={label}
        icon={QrCodeIcon}
        variant={hasSidebar ? 'secondary' : 'plain'}
        iconOnly={!hasSidebar}
        onPress={async () => setIsOpen(await ensureIssued())}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <CodeImage code={code} label={t('pdf.scanToPay')} />
          <Column gap="xs">
            <Text variant="title" align="center">
              {formats.formatMoney(openAmount, document.currency)}
            </Text>
            <Text align="center">{letterhead.company.name}</Text>
            <Text variant="caption" color="secondaryText" align="center">
              {t('pdf.scanToPay')}
            </Text>
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.paper,
  },
  cross: { position: 'absolute' },
});
