import {
  childState,
  entryYears,
  needsProof,
  usualEntryYear,
} from '@advice/shared/childLifecycle.js';
import { CRAM_SCHOOLS } from '@advice/shared/cramSchools.js';
import { GRADES, LENGTH } from '@advice/shared/limits.js';
import { childFormSchema } from '@advice/shared/schemas/sharers.js';
import { schoolById } from '@advice/shared/schools.js';
import { MINUTE } from '@advice/shared/time.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  FormControl,
  FormText,
  ListRow,
  Note,
  Panel,
  Pill,
  PillStrip,
  Screen,
  Segments,
  toast,
  useGoBack,
  useLeaveGuard,
} from '../../../components';
import SchoolPicker from '../../../components/SchoolPicker';
import { useSaveChild } from '../../../Src/Hooks/useChildren';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useSchemaForm } from '../../../Src/Hooks/useSchemaForm';
import { useServerNow } from '../../../Src/Hooks/useServerNow';
import FormFooter from '../FormFooter';
import ChildStateNote from './ChildStateNote';
import ProofField from './ProofField';

const IMAGE_FAULTS = ['too_large', 'unsupported_image', 'damaged_image', 'too_many_pixels'];
const fieldForCode = Object.fromEntries(IMAGE_FAULTS.map((code) => [code, 'proof']));

const LABELS = {
  schoolId: 'sharer.child.school',
  grade: 'sharer.child.grade',
  entryYear: 'sharer.child.entryYear',
  cramSchool: 'sharer.child.cramSchool',
  examClass: 'sharer.child.examClass',
  proof: 'sharer.proof.label',
};

function startingValues(child) {
  const {
    schoolId = null,
    grade = null,
    entryYear = null,
    cramSchool = '',
    examClass = '',
  } = child ?? {};
  return { schoolId, grade, entryYear, cramSchool, examClass, proof: null };
}

export default function ChildForm({ title, child, onSubmitted }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const proofRequired = !child || needsProof(child);
  const form = useSchemaForm(childFormSchema(proofRequired), {
    defaultValues: startingValues(child),
    fieldForCode,
    action: useSaveChild(child),
    onSuccess(saved) {
      allowLeaving();
      if (childState(saved) === 'pending') return onSubmitted(saved);
      toast(t('common.saved'));
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  const action = t(proofRequired ? 'sharer.child.submit' : 'common.save');
  const optional = (key) => t('common.optional', { label: t(key) });

  return (
    <Screen
      gap={20}
      title={title}
      footer={<FormFooter form={form} title={action} labels={LABELS} />}
    >
      {child && <ChildStateNote child={child} />}
      {child?.verification === 'approved' && <Note text={t('sharer.child.reviewAgain')} />}
      <SchoolField form={form} />
      <GradeFields form={form} />
      <Column gap={0}>
        <FormText
          form={form}
          name="cramSchool"
          length={LENGTH.cramSchool}
          label={optional(LABELS.cramSchool)}
          autoComplete="off"
        />
        <CramSuggestions form={form} />
      </Column>
      <FormText
        form={form}
        name="examClass"
        length={LENGTH.examClass}
        label={optional(LABELS.examClass)}
        placeholder={t('sharer.child.examClassExample')}
        hint={t('sharer.child.privacy')}
        autoComplete="off"
      />
      <FormControl form={form} name="proof" label={t(LABELS.proof)}>
        {(field) => <ProofField {...field} onFile={!proofRequired} />}
      </FormControl>
    </Screen>
  );
}

function SchoolField({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t(LABELS.schoolId);
  const school = schoolById(useWatch({ control: form.control, name: 'schoolId' }));
  return (
    <FormControl form={form} name="schoolId" label={label}>
      {({ onChange }) =>
        school ? (
          <Panel flush>
            <ListRow
              icon="school"
              title={format.school(school.id)}
              detail={format.schoolFacts(school.id)}
              end={
                <Button
                  kind="text"
                  title={t('sharer.child.changeSchool')}
                  onPress={() => onChange(null)}
                />
              }
            />
          </Panel>
        ) : (
          <SchoolPicker hideLabel label={label} onPick={({ id }) => onChange(id)} />
        )
      }
    </FormControl>
  );
}

/** Choosing the grade also fills in the usual year of entry. */
function GradeFields({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow(MINUTE);
  const choose = (onChange) => (grade) => {
    onChange(grade);
    form.setValue('entryYear', usualEntryYear(grade, now), { shouldValidate: true });
  };
  const grades = GRADES.map((value) => ({ value, title: format.shortGrade(value) }));
  const years = entryYears(now).map((value) => ({ value, title: String(value) }));
  return (
    <>
      <FormControl form={form} name="grade" label={t(LABELS.grade)}>
        {({ value, onChange }) => (
          <Segments
            label={t(LABELS.grade)}
            options={grades}
            value={value}
            onChange={choose(onChange)}
          />
        )}
      </FormControl>
      <FormControl form={form} name="entryYear" label={t(LABELS.entryYear)}>
        {(field) => <Segments {...field} label={t(LABELS.entryYear)} options={years} />}
      </FormControl>
    </>
  );
}

function CramSuggestions({ form }) {
  const typed = useWatch({ control: form.control, name: 'cramSchool' });
  if (typed) return null;
  const choose = (name) => form.setValue('cramSchool', name, { shouldDirty: true });
  return (
    <PillStrip>
      {CRAM_SCHOOLS.map((name) => (
        <Pill key={name} title={name} onPress={() => choose(name)} />
      ))}
    </PillStrip>
  );
}
