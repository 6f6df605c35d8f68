import { LENGTH } from '@advice/shared/limits.js';
import { profileSchema } from '@advice/shared/schemas/sharers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorNote,
  FormControl,
  FormText,
  ListRow,
  Panel,
  QueryView,
  Rule,
  Screen,
  SwitchRow,
  toast,
  TopicChooser,
  useGoBack,
  useLeaveGuard,
} from '../../../components';
import { useChildren } from '../../../Src/Hooks/useChildren';
import { usePauseProfile } from '../../../Src/Hooks/usePauseProfile';
import { useSchemaForm } from '../../../Src/Hooks/useSchemaForm';
import { useMe } from '../../../Src/Hooks/useSession';
import { useSettled } from '../../../Src/Hooks/useSettled';
import { useSaveProfile, useSharerProfile } from '../../../Src/Hooks/useSharerProfile';
import FormFooter from '../FormFooter';
import AvailabilityGrid from './AvailabilityGrid';
import PriceStepper from './PriceStepper';

const BLANK = { intro: '', tags: [], pricePer30: 2000, availability: [] };

export default function SharerSetup({ navigation }) {
  const { t } = useTranslation();
  const query = useSharerProfile();
  if (useSettled(query)) return <ProfileForm profile={query.data} navigation={navigation} />;
  return (
    <Screen title={t('sharer.setup.title')}>
      <QueryView query={{ ...query, data: undefined }} />
    </Screen>
  );
}

function ProfileForm({ profile, navigation }) {
  const { t } = useTranslation();
  const { id, nickname } = useMe();
  const goBack = useGoBack();
  const saveProfile = useSaveProfile();
  const children = useChildren().data;
  const [isNew] = useState(!profile);
  const needsChild = children ? children.length === 0 : isNew;
  const { intro, tags, pricePer30, availability } = profile ?? BLANK;
  const form = useSchemaForm(profileSchema, {
    defaultValues: { nickname, intro, tags, pricePer30, availability },
    async onSubmit(values) {
      await saveProfile(values);
      allowLeaving();
      if (needsChild) return navigation.replace('ChildRegistration');
      toast(t('common.saved'));
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  const action = t(needsChild ? 'sharer.setup.saveAndContinue' : 'common.save');

  return (
    <Screen
      gap={20}
      title={t('sharer.setup.title')}
      footer={<FormFooter form={form} title={action} />}
    >
      {!isNew && (
        <Visibility
          active={profile?.active}
          onPreview={() => navigation.navigate('SharerDetail', { sharerId: id })}
        />
      )}
      <FormText
        form={form}
        name="nickname"
        length={LENGTH.nickname}
        label={t('sharer.setup.nickname')}
        autoComplete="off"
      />
      <FormText
        multiline
        form={form}
        name="intro"
        length={LENGTH.intro}
        label={t('sharer.setup.intro')}
        placeholder={t('sharer.setup.introExample')}
        hint={t('sharer.setup.introHint')}
      />
      <FormControl form={form} name="tags" label={t('sharer.setup.topics')}>
        {(field) => <TopicChooser {...field} label={t('sharer.setup.topics')} />}
      </FormControl>
      <FormControl
        form={form}
        name="pricePer30"
        label={t('sharer.setup.price')}
        hint={t('sharer.setup.priceHint')}
      >
        {(field) => <PriceStepper {...field} />}
      </FormControl>
      <FormControl form={form} name="availability" label={t('sharer.setup.availability')}>
        {(field) => <AvailabilityGrid {...field} />}
      </FormControl>
    </Screen>
  );
}

function Visibility({ active, onPreview }) {
  const { t } = useTranslation();
  const pause = usePauseProfile();
  return (
    <>
      <Panel flush>
        <ListRow title={t('sharer.setup.preview')} onPress={onPreview} />
        <Rule />
        <SwitchRow
          title={t('sharer.setup.pause')}
          detail={t('sharer.setup.pauseHint')}
          value={!active}
          disabled={pause.isPending}
          onChange={pause.mutate}
        />
      </Panel>
      <ErrorNote error={pause.error} />
    </>
  );
}
