import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { enableOfflineSupport } from '../../platform/offline-support';
import { Banner } from '../../ui/banner';
import { useLocalization } from '../../ui/localization';
import { SPACING } from '../../ui/theme';

/** An update is applied only on request. Open forms are restored from their drafts afterwards. */
export function UpdateBanner(): ReactNode {
  const { t } = useLocalization();
  const [update, setUpdate] = useState<{ applyUpdate: () => void }>();
  useEffect(() => enableOfflineSupport((applyUpdate) => setUpdate({ applyUpdate })), []);

  if (!update) return null;
  return (
    <View style={{ padding: SPACING.sm }}>
      <Banner
        message={t('shell.updateReady')}
        action={{ label: t('shell.applyUpdate'), onPress: update.applyUpdate }}
      />
    </View>
  );
}
