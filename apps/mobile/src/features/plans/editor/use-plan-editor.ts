import {
  applyPlanForm,
  createBlankPlanStep,
  createPlanForm,
  movePlanStep,
  validatePlanForm,
  type MiniPlan,
  type MiniPlanStep,
  type PlanForm,
  type PlanFormErrors,
  type PlanFormStep,
} from '@cbt/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useServices } from '../../../services/services';
import { useObservable } from '../../../services/use-device-state';
import type { SaveStatus } from '../../../storage/autosaver';
import type { Storage } from '../../../storage/storage';
import { useAutosaver } from '../../../storage/use-autosaver';
import { useCrisisGuard } from '../../crisis/use-crisis-guard';

export type SavePlan = (storage: Storage, plan: MiniPlan) => Promise<void>;

export interface StepActions {
  addStep: () => void;
  changeStep: (key: string, changes: Partial<MiniPlanStep>) => void;
  moveStep: (fromIndex: number, toIndex: number) => void;
  removeStep: (key: string) => void;
}

interface PlanEditorState {
  form: PlanForm;
  /** Empty until the first call of `submitForm`. */
  errors: PlanFormErrors;
  saveStatus: SaveStatus;
  changeTitle: (title: string) => void;
  /** Keeps its identity, so that a keystroke renders no other step. */
  stepActions: StepActions;
  retrySave: () => void;
  /** Resolves to whether the form is valid and saved. */
  submitForm: () => Promise<boolean>;
}

/** Every change is saved as it is made, valid or not, so that leaving loses no text. */
export function usePlanEditor(plan: MiniPlan, savePlan: SavePlan): PlanEditorState {
  const { clock } = useServices();
  const autosaver = useAutosaver(savePlan);
  const checkCrisisRisk = useCrisisGuard();
  const [initial] = useState(() => ({ plan, form: createPlanForm(plan) }));
  const [form, setForm] = useState(initial.form);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = validatePlanForm(form);

  useEffect(() => {
    if (form !== initial.form) autosaver.schedule(applyPlanForm(initial.plan, form, clock.now()));
  }, [autosaver, clock, initial, form]);

  const checkFormText = useEffectEvent(() => {
    checkCrisisRisk(form.title, ...form.steps.map((step) => step.text));
  });
  // Done and Back both keep the text, so the crisis guard runs when the editor closes.
  useEffect(() => () => checkFormText(), []);

  const stepActions = useMemo<StepActions>(() => {
    function updateSteps(getSteps: (steps: PlanFormStep[]) => PlanFormStep[]): void {
      setForm(({ title, steps }) => ({ title, steps: getSteps(steps) }));
    }
    return {
      addStep: () => updateSteps((steps) => [...steps, createBlankPlanStep()]),
      changeStep: (key, changes) =>
        updateSteps((steps) =>
          steps.map((step) => (step.key === key ? { ...step, ...changes } : step)),
        ),
      moveStep: (fromIndex, toIndex) =>
        updateSteps((steps) => movePlanStep(steps, fromIndex, toIndex)),
      removeStep: (key) => updateSteps((steps) => steps.filter((step) => step.key !== key)),
    };
  }, []);

  async function submitForm(): Promise<boolean> {
    setIsSubmitted(true);
    const isSaved = await autosaver.flush();
    return isSaved && Object.keys(errors).length === 0;
  }

  return {
    form,
    errors: isSubmitted ? errors : {},
    saveStatus: useObservable(autosaver.status),
    changeTitle: (title) => setForm(({ steps }) => ({ title, steps })),
    stepActions,
    retrySave: () => void autosaver.flush(),
    submitForm,
  };
}
