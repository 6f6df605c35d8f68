import { email } from '@advice/shared/schemas/accounts.js';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useOperatorContact } from '../Src/Hooks/useSettings';
import { confirm } from './Dialog';
import { ListRow } from './rows';

/** The setting is free text. An e-mail address or a web page can be opened, and the rest is read. */
function addressOf(contact) {
  if (email.safeParse(contact).success) return `mailto:${contact}`;
  return /^https?:\/\/\S+$/.test(contact) ? contact : null;
}

/** How to reach the operator. It draws nothing if they have not said. */
export default function OperatorContact() {
  const { t } = useTranslation();
  const contact = useOperatorContact();
  if (!contact) return null;
  const title = t('settings.contact');
  const address = addressOf(contact);
  // A phone may have no mail app.
  const open = () =>
    Linking.openURL(address).catch(() => confirm({ title, message: contact, cancel: null }));
  return (
    <ListRow
      icon="mail-outline"
      title={title}
      detail={contact}
      onPress={address ? open : undefined}
    />
  );
}
