import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppLogo } from '../../ui/app-logo';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { SessionButton } from '../account/session-button';
import { LanguageField } from '../forms/option-fields';
import { useSetLanguage } from '../shell/localized-ui';

const BENEFITS = [
  { key: 'offline', icon: WifiOff },
  { key: 'invoices', icon: QrCode },
  { key: 'privacy', icon: ShieldCheck },
] as const;

export function WelcomeStep(): ReactNode {
  const { t, language } = useLocalization();
  const { colors } = useTheme();
  const setLanguage = useSetLanguage();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="lg">
          <AppLogo size={72} />
          <Text variant="title" role="heading">
            {t('onboarding.welcome')}
          </Text>
        </Column>
        <Column gap="lg">
          {BENEFITS.map(({ key, icon }) => (
            <Row key={key} gap="lg">
              <Icon glyph={icon} color={colors.primary} size={24} />
              <Text color="secondaryText">{t(`onboarding.benefits.${key}`)}</Text>
            </Row>
          ))}
        </Column>
        <LanguageField value={language} onChange={setLanguage} />
        <Column gap="sm">
          <Button variant="primary" label={t('onboarding.start')} href="/onboarding/company" />
          <SessionButton />
          <Button variant="plain" label={t('onboarding.restore')} href="/restore" />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    padding: SPACING.xl,
    gap: SPACING.xl,
  },
});
