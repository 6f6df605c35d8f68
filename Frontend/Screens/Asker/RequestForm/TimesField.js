import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Panel } from '../../../components';
import { useFreeTimes } from '../../../Src/Hooks/useRequests';
import ChosenSlots from '../../Common/Slots/ChosenSlots';
import SlotPicker from '../../Common/Slots/SlotPicker';

export default function TimesField({ sharerId, value, onChange }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { data: times } = useFreeTimes({ sharerId });
  return (
    <>
      {value.length > 0 && (
        <Panel flush>
          <ChosenSlots
            slots={value}
            availability={times?.availability}
            onRemove={(slotAt) => onChange(value.filter((each) => each !== slotAt))}
          />
        </Panel>
      )}
      <Button
        compact
        kind="outline"
        icon="calendar-outline"
        title={t(value.length > 0 ? 'chats.form.changeTimes' : 'chats.form.chooseTimes')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <SlotPicker
          source={{ sharerId }}
          title={t('slots.proposeTitle')}
          initial={value}
          around={value[0]}
          actionTitle={(count) => t('slots.use', { count })}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
