import type { SignedInDevice } from '@craftsman/domain/services/auth-session';
import { getLocalInstant } from '@craftsman/domain/time/plain-date';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useAccount } from '../../sync/account/account-context';
import { IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { useConfirmation } from '../../ui/overlays/confirmation';
import { RequestErrorBanner } from './request-error-banner';
import { useServerRequest } from './use-server-request';

export function DeviceList({
  devices,
  onChange,
}: {
  devices: SignedInDevice[];
  onChange: () => void;
}): ReactNode {
  const { t, formats } = useLocalization();
  const { auth, session } = useAccount();
  const request = useServerRequest();
  const requestConfirmation = useConfirmation();
  const ownDevice = devices.find((device) => device.signInId === session?.signInId);
  const otherDevices = devices.filter((device) => device !== ownDevice);

  async function signOutDevice({ signInId, deviceName }: SignedInDevice): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutDevice', { name: deviceName }),
      message: t('account.signOutDeviceHint'),
      confirmLabel: t('account.signOut'),
      destructive: true,
    });
    if (isConfirmed) await request.run(() => auth.signOutDevice(signInId).then(onChange));
  }

  return (
    <>
      <RequestErrorBanner request={request} />
      <ListCard>
        {ownDevice && (
          <ListRow
            icon={MonitorSmartphone}
            title={ownDevice.deviceName}
            subtitle={t('account.thisDevice')}
          />
        )}
        {otherDevices.map((device) => (
          <ListRow
            key={device.signInId}
            icon={MonitorSmartphone}
            title={device.deviceName}
            subtitle={t('account.lastSeen', {
              time: formats.formatDateTime(getLocalInstant(Date.parse(device.lastSeenAt))),
            })}
            action={
              <IconButton
                icon={LogOut}
                label={t('account.signOutDevice', { name: device.deviceName })}
                onPress={() => signOutDevice(device)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
