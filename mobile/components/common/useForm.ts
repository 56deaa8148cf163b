import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@sales-crm/core/changes/refusal';
import type { Payload, WritableTable } from '@sales-crm/core/changes/registry';
import { useState } from 'react';
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';
import { newId, save } from '../../store/edits';
import { reasonOf } from '../../store/toasts';

/** A phone's screen reader says nothing of an error that appears. Errors nest as the form's values do. */
function announceFirst(errors: object) {
  const { message } = errors as { message?: unknown };
  if (typeof message === 'string') AccessibilityInfo.announceForAccessibility(message);
  else announceFirst(Object.values(errors).find(Boolean) ?? { message: '' });
}

/** A form checked by a core schema. Its fields find it through `FormProvider`, which `FormPage` supplies. */
export function useForm<Input extends FieldValues, Output>(schema: z.ZodType<Output, Input>, defaults: Partial<Input>) {
  const form = useHookForm<Input, unknown, Output>({
    resolver: zodResolver(schema as never) as Resolver<Input, unknown, Output>,
    defaultValues: defaults as DefaultValues<Input>,
  });
  /** Makes a button's handler. A refusal appears under its field, or else above the button. */
  const submit = (action: (values: Output) => unknown) => () =>
    form.handleSubmit(async (values) => {
      try {
        await action(values);
      } catch (error) {
        const named = (error instanceof Refusal && error.field) || '';
        const field = named.replace(/^custom\..*/, 'custom') in form.getValues() ? named : 'root';
        form.setError(field as Path<Input>, { message: reasonOf(error) });
        AccessibilityInfo.announceForAccessibility(reasonOf(error));
      }
    }, announceFirst)();
  return { form, submit };
}

const differs = (a: unknown, b: unknown) => JSON.stringify(a ?? null) !== JSON.stringify(b ?? null);

/** The fields, and the custom values, that differ from what the form opened with. */
function changedFields(values: FieldValues, opened: FieldValues): FieldValues {
  const changed = Object.entries(values).filter(([name, value]) => differs(value, opened[name]));
  return Object.fromEntries(
    changed.map(([name, value]) => [name, name === 'custom' ? changedFields(value, opened[name] ?? {}) : value]),
  );
}

/**
 * The form of one record, new or existing. An edit sends only what changed, so that a colleague's edits of
 * other fields survive.
 */
export function useRecordForm<T extends WritableTable, Schema extends z.ZodObject>(
  table: T,
  schema: Schema,
  record: ({ id: string } & FieldValues) | undefined,
  defaults: Partial<z.input<Schema>> = {},
) {
  const [opened] = useState(() =>
    record ? Object.fromEntries(Object.keys(schema.shape).map((name) => [name, record[name]])) : defaults,
  );
  // Chosen up front, so that saving twice cannot make two records.
  const [id, setId] = useState(() => record?.id ?? newId());
  const { form, submit } = useForm(schema as unknown as z.ZodType<FieldValues, FieldValues>, opened);
  return {
    form,
    id,
    /** Makes a button's handler, which saves and then calls `onSaved`. */
    saveThen: (onSaved: (id: string) => unknown) =>
      submit(async (values) => {
        const payload = record ? changedFields(values, schema.safeParse(opened).data ?? opened) : values;
        if (Object.keys(payload).length > 0) await save(table, payload as Payload<T>, id);
        await onSaved(id);
      }),
    /** Empties the form for another new record. */
    startAnother(values: Partial<z.input<Schema>> = defaults) {
      setId(newId());
      form.reset(values);
    },
  };
}
