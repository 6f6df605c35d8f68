import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components';
import CandidatesCard from './CandidatesCard';

/** The times on offer, however far up the thread they were proposed. It closes when none is left. */
export default function OffersSheet({ chat, onClose }) {
  const { t } = useTranslation();
  const { thread, standing, myId } = chat;
  const offers = standing.offers.map((one) => ({ ...one, kind: 'proposal', requestId: thread.id }));
  const isEmpty = offers.length === 0;
  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  // No way on to the picker: iOS does not present one Modal while another is closing.
  const inSheet = { ...chat, openPicker: null };
  function card(mine) {
    const messages = offers.filter(({ senderId }) => (senderId === myId) === mine);
    return messages.length > 0 && <CandidatesCard {...{ messages, mine }} chat={inSheet} />;
  }
  return (
    <Sheet visible={!isEmpty} title={t('chats.candidates.all')} onClose={onClose}>
      {card(false)}
      {card(true)}
    </Sheet>
  );
}
