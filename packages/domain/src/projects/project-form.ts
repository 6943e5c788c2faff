import { requiredTextInput, textInput } from '../input/form-types';
import { projectFields, type ProjectFields } from '../records/project';
import { createProblem, type Problem } from '../result';

export const projectForm = projectFields.merge({
  title: requiredTextInput,
  customerId: requiredTextInput,
  siteAddress: textInput,
});

export function checkProject({ startDate, endDate }: ProjectFields): Problem[] {
  const endsBeforeStart = startDate !== null && endDate !== null && endDate < startDate;
  return endsBeforeStart ? [createProblem('endBeforeStart', { field: 'endDate' })] : [];
}

/** `customerId` is empty until a customer is chosen. */
export const PROJECT_DEFAULTS: ProjectFields = {
  customerId: '',
  title: '',
  siteAddress: '',
  status: 'planned',
  startDate: null,
  endDate: null,
  notes: '',
};
