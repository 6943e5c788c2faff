import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { callPhoneNumber, composeEmail, openMap } from '../../platform/contact-links';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { useCommand } from '../common/use-command';

interface ContactCardProps {
  phone?: string;
  email?: string;
  address?: string;
  /** Rows above the contact rows. */
  children?: ReactNode;
}

/** Rows that call, write to and navigate to a contact. An empty value has no row. */
export function ContactCard({ phone, email, address, children }: ContactCardProps): ReactNode {
  const runCommand = useCommand();
  const { t } = useLocalization();
  return (
    <ListCard>
      {children}
      {!!phone && (
        <ListRow
          icon={Phone}
          title={isolateLeftToRight(phone)}
          subtitle={t('common.call')}
          onPress={() => runCommand(() => callPhoneNumber(phone))}
        />
      )}
      {!!email && (
        <ListRow
          icon={Mail}
          title={email}
          subtitle={t('common.writeEmail')}
          onPress={() => runCommand(() => composeEmail(email))}
        />
      )}
      {!!address && (
        <ListRow
          icon={MapPin}
          title={address}
          subtitle={t('common.showOnMap')}
          onPress={() => runCommand(() => openMap(address))}
        />
      )}
    </ListCard>
  );
}
