export * from './fields';
export { Form, FormDialog } from './form';
export { timeOfDay } from './spell-time';
export { DateField, DecimalField, TimeField } from './spelled-fields';
export { useAction } from './use-action';
export { useDeletion } from './use-deletion';
export { type Fix, useFix } from './use-fix';
export { type FormHandle, useForm } from './use-form';
export { useEditFix, useFormDialog } from './use-form-dialog';
