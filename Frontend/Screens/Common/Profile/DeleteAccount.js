import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  confirm,
  ErrorNote,
  ListRow,
  Note,
  Screen,
  toast,
} from '../../../components';
import OperatorContact from '../../../components/OperatorContact';
import { useAction } from '../../../Src/Hooks/useAction';
import { useEarnings } from '../../../Src/Hooks/useEarnings';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { deleteAccount, useMe } from '../../../Src/Hooks/useSession';
import Section from './Section';

const EFFECTS = {
  bookings: 'calendar-outline',
  chats: 'chatbubbles-outline',
  profile: 'person-outline',
  reviews: 'star-outline',
};

export default function DeleteAccount() {
  const { t } = useTranslation();
  const format = useFormat();
  const { email } = useMe();
  const { unpaidTotal } = useEarnings();
  const deletion = useAction(deleteAccount);
  const owed = unpaidTotal > 0;
  const unpaid = owed
    ? t('settings.deletion.owed', { amount: format.yen(unpaidTotal) })
    : t('settings.deletion.unpaid');

  const ask = async () => {
    const question = t('settings.deletion.dialog', { returnObjects: true });
    const message = `${unpaid}\n\n${question.message}`;
    if (!(await confirm({ ...question, message, danger: true }))) return;
    deletion.run(undefined, () => toast(t('settings.deletion.done')));
  };
  return (
    <Screen
      title={t('settings.deletion.title')}
      gap={16}
      footer={
        <>
          <ErrorNote error={deletion.error} onRetry={ask} />
          <Button
            kind="danger"
            title={t('settings.deletion.button')}
            busy={deletion.busy}
            onPress={ask}
          />
        </>
      }
    >
      <Note
        tone={owed ? 'warn' : 'info'}
        icon="wallet"
        title={unpaid}
        text={owed && t('settings.deletion.advice')}
      />
      {owed && <OperatorContact />}
      <AppText>{t('settings.deletion.intro', { email })}</AppText>
      <Section>
        {Object.entries(EFFECTS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            {...t(`settings.deletion.effects.${name}`, { returnObjects: true })}
          />
        ))}
      </Section>
    </Screen>
  );
}
