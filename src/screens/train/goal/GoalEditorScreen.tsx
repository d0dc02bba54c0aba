import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { PageHeading } from '../../../components/Heading';
import { Footnote } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { createPersonalRequirement } from '../../../domain/goal';
import { createGoalFormSchema } from '../../../domain/goalForm';
import { getTarget } from '../../../domain/profile';
import type { Protocol } from '../../../domain/protocol';
import { createTargetInput, parseTargetInput } from '../../../domain/targetInput';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useFormExit } from '../../../hooks/useFormExit';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { getProtocol } from '../../../library/library';
import { createStandardRequirement, findProfileRequirement } from '../../../library/requirements';
import { openTrainHome } from '../../../navigation/openTrainHome';
import type { RootScreenProps } from '../../../navigation/routes';
import { DueDateField } from './DueDateField';
import { GoalPreview } from './GoalPreview';
import { LowTargetNotice } from './LowTargetNotice';
import { ProtocolField } from './ProtocolField';
import { TargetFields } from './TargetFields';
import { useRequirementHeading } from './useRequirementHeading';

export function GoalEditorScreen({
  navigation,
  route,
}: RootScreenProps<'GoalEditor'>): ReactElement {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { formatInput } = useFormatter();
  const { runWrite, isWriting } = useWriteAction();
  const { goalId, profileId } = route.params ?? {};
  const storedGoal = useAppStore('userData', ({ goals }) => goals.find(({ id }) => id === goalId));
  const activeGoal = useAppStore('userData', (state) => state.activeGoal);
  const saveGoal = useAppStore('userData', (state) => state.saveGoal);
  const [requirement, setRequirement] = useState(
    storedGoal ?? findProfileRequirement(profileId) ?? createStandardRequirement(activeGoal),
  );
  const protocol = getProtocol(requirement.rhythmProtocolId);
  const storedDueDate = storedGoal?.dueDate ?? null;

  const { control, handleSubmit, formState, getValues, reset } = useForm({
    resolver: zodResolver(
      createGoalFormSchema({ requirement, protocol, today: useToday(), storedDueDate }),
    ),
    defaultValues: {
      ...createTargetInput(protocol, getTarget(requirement), formatInput),
      dueDate: storedDueDate,
    },
  });
  const input = { ...getValues(), ...useWatch({ control }) };
  const parsedTarget = parseTargetInput(protocol, requirement.notation, input);
  const target = typeof parsedTarget === 'string' ? getTarget(requirement) : parsedTarget;
  const editedRequirement = {
    ...requirement,
    targetLevel: target.level,
    targetShuttle: target.shuttle,
  };
  const finishForm = useFormExit(formState.isDirty, () => openTrainHome(navigation));
  useScreenTitle(t(storedGoal ? 'goals.editor.editTitle' : 'goals.editor.newTitle'));

  function changeProtocol(nextProtocol: Protocol): void {
    const nextRequirement = createPersonalRequirement(nextProtocol, target);
    setRequirement(nextRequirement);
    reset(
      { ...input, ...createTargetInput(nextProtocol, getTarget(nextRequirement), formatInput) },
      { keepDefaultValues: true },
    );
  }

  const submitGoal = handleSubmit(async (fields) => {
    await saveGoal({
      ...fields,
      id: storedGoal?.id ?? createId(),
      createdAt: storedGoal?.createdAt ?? clock.getWallTimeMs(),
      active: true,
    });
    finishForm();
  });

  return (
    <Screen
      footer={
        <Button
          label={t('goals.editor.save')}
          isBusy={isWriting}
          onPress={() => runWrite(submitGoal)}
        />
      }
    >
      <PageHeading variant="heading" {...useRequirementHeading(requirement)} />
      {!requirement.source && <ProtocolField value={protocol} onChange={changeProtocol} />}
      <GoalPreview requirement={editedRequirement} />
      <TargetFields
        control={control}
        protocol={protocol}
        notation={requirement.notation}
        input={input}
        invalidField={typeof parsedTarget === 'string' ? parsedTarget : null}
      />
      <LowTargetNotice requirement={editedRequirement} />
      <Controller
        control={control}
        name="dueDate"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DueDateField
            value={value}
            onChange={onChange}
            error={error && t('goals.editor.errors.dueDate')}
          />
        )}
      />
      {activeGoal && activeGoal.id !== goalId && <Footnote text={t('goals.editor.replaces')} />}
    </Screen>
  );
}
