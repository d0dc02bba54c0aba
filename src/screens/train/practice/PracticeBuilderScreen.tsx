import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HapticGuidePicker } from '../../../components/guide/HapticGuidePicker';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { MAX_PRACTICE_NAME_LENGTH } from '../../../domain/practice';
import { createPracticeFormSchema, type PracticeFormInput } from '../../../domain/practiceForm';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormExit } from '../../../hooks/useFormExit';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { useServices } from '../../../hooks/useServices';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { openTrainHome } from '../../../navigation/openTrainHome';
import type { RootScreenProps } from '../../../navigation/routes';
import { usePracticeDefaults } from './usePracticeDefaults';
import { WorkoutFields } from './WorkoutFields';
import { WorkoutPreview } from './WorkoutPreview';

const MODES = ['steady', 'intervals', 'beepRhythm'] as const;
const MODE_DEPENDENT_FIELDS = ['name', 'speed', 'workS'] as const;

export function PracticeBuilderScreen({
  navigation,
  route,
}: RootScreenProps<'PracticeBuilder'>): ReactElement {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { runWrite, confirmAndDelete, isWriting } = useWriteAction();
  const { practiceId, profileId } = route.params ?? {};
  const practice = useAppStore('userData', ({ practices }) =>
    practices.find(({ id }) => id === practiceId),
  );
  const savePractice = useAppStore('userData', (state) => state.savePractice);
  const deletePractice = useAppStore('userData', (state) => state.deletePractice);
  const defaults = usePracticeDefaults(practice, profileId);
  const schema = createPracticeFormSchema(defaults.context);
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: defaults.initialInput,
  });
  const input = { ...getValues(), ...useWatch({ control }) };
  // The name does not affect the workout, so a missing one must not hide the preview.
  const workout = schema.safeParse({ ...input, name: t('practice.name') }).data?.workout ?? null;
  const finishForm = useFormExit(formState.isDirty, () => openTrainHome(navigation));
  useScreenTitle(t(practiceId ? 'practice.editTitle' : 'practice.newTitle'));

  /** Fields that still hold the previous mode's suggestion take the new mode's. */
  function changeMode(mode: PracticeFormInput['mode']): void {
    const previousSuggestion = defaults.getSuggestedInput(input.mode);
    const nextSuggestion = defaults.getSuggestedInput(mode);
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue('mode', mode, options);
    for (const name of MODE_DEPENDENT_FIELDS) {
      const isSuggested = input[name] === previousSuggestion[name];
      setValue(name, isSuggested ? nextSuggestion[name] : input[name], options);
    }
  }

  const submitPractice = handleSubmit(async (fields) => {
    await savePractice({
      ...fields,
      id: practice?.id ?? createId(),
      sourceProfileId: defaults.sourceProfileId,
      createdAt: practice?.createdAt ?? clock.getWallTimeMs(),
    });
    finishForm();
  });

  const deleteQuestion = { title: t('practice.deleteTitle'), message: t('practice.deleteMessage') };

  function describeNameError(message: string | undefined): string {
    return message === 'nameMissing'
      ? t('practice.errors.nameMissing')
      : t('practice.errors.nameTooLong', { max: MAX_PRACTICE_NAME_LENGTH });
  }

  return (
    <Screen
      footer={
        <Button
          label={t('practice.save')}
          isBusy={isWriting}
          onPress={() => runWrite(submitPractice)}
        />
      }
    >
      <Card>
        <Controller
          control={control}
          name="name"
          render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
            <TextField
              ref={ref}
              label={t('practice.name')}
              hint={defaults.sourceText}
              value={value}
              onChangeText={onChange}
              error={error && describeNameError(error.message)}
            />
          )}
        />
      </Card>
      <SegmentedControl
        label={t('practice.mode')}
        options={MODES.map((mode) => ({ value: mode, label: t(`common.mode.${mode}`) }))}
        value={input.mode}
        onChange={changeMode}
      />
      <WorkoutFields control={control} context={defaults.context} mode={input.mode} />
      <WorkoutPreview workout={workout} />
      <Controller
        control={control}
        name="haptic"
        render={({ field: { value, onChange } }) => (
          <HapticGuidePicker
            value={value}
            onChange={onChange}
            targetSpeedKmh={workout?.targetSpeedKmh}
          />
        )}
      />
      {practiceId !== undefined && (
        <Button
          label={t('practice.delete')}
          icon="trash-outline"
          variant="plain"
          onPress={() =>
            confirmAndDelete(deleteQuestion, () => deletePractice(practiceId).then(finishForm))
          }
        />
      )}
    </Screen>
  );
}
