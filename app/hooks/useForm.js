import { fieldMessages } from '@activity-group-events/core/schemas/fields.js';
import { useEffect, useRef, useState } from 'react';
import { i18n } from '../locales/i18n';
import { clearingError, toast } from '../stores/overlays';
import { useFieldPending } from './useFieldAction';
import { useLeaveGuard } from './useLeaveGuard';

const keepFields = (record, keep) =>
  Object.fromEntries(Object.entries(record).filter(([name]) => keep(name)));

/**
 * A form checked by the same schema as the server's route. `toInput` turns what is on screen into
 * the request's body; `guard` asks before unsaved input is left behind.
 */
export function useForm({
  schema,
  initial,
  toInput = (values) => values,
  onSubmit,
  guard = false,
}) {
  const [saved, setSaved] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});
  const [unfinished, setUnfinished] = useState({});
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);
  const submitting = useRef(false);
  const isShown = useRef(false);
  const isFieldPending = useFieldPending();
  const dirty =
    JSON.stringify(values) !== JSON.stringify(saved) || Object.keys(unfinished).length > 0;

  useLeaveGuard(guard && dirty, () => submitting.current);

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  function setMany(changes) {
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) => keepFields(current, (name) => !(name in changes)));
    setError(null);
  }

  const set = (name, value) => setMany({ [name]: value });

  function markUnfinished(name, fault) {
    const others = (faults) => keepFields(faults, (other) => other !== name);
    setUnfinished((current) => (fault ? { ...current, [name]: fault } : others(current)));
    if (!fault) setErrors(others);
  }

  const faultsOf = ({ error: failure }) => ({
    ...fieldMessages(failure?.issues ?? []),
    ...unfinished,
  });

  /** Faults that belong to no input on screen become the whole form's. */
  function showFaults(faults, otherwise = null) {
    const names = Object.keys(faults);
    setErrors(faults);
    setError(
      names.length > 0 ? (faults[names.find((name) => !(name in values))] ?? null) : otherwise,
    );
  }

  /** Shows the faults of the named fields alone, and `foreseen` ones. Says whether there are none. */
  function check(names, foreseen) {
    const parsed = schema.safeParse(toInput(values));
    const found = { ...foreseen, ...faultsOf(parsed) };
    const faults = keepFields(found, (name) => found[name] && names.includes(name));
    setErrors(faults);
    return Object.keys(faults).length === 0;
  }

  /** Resolves to whether the form was saved. */
  async function submitWith(changes) {
    if (submitting.current || isFieldPending) return false;
    const entered = { ...values, ...changes };
    setMany(changes);
    const parsed = schema.safeParse(toInput(entered));
    const faults = faultsOf(parsed);
    showFaults(faults);
    if (!parsed.success || Object.keys(faults).length > 0) return false;

    submitting.current = true;
    setBusy(true);
    try {
      setSaved(entered);
      await clearingError(() => onSubmit(parsed.data));
      return true;
    } catch (failure) {
      setSaved(saved);
      showFaults(failure.fields ?? {}, failure.message);
      // Whoever left while it was saving would take it for saved.
      if (!isShown.current)
        toast(i18n.t('notSaved', { fault: failure.message }), { tone: 'danger' });
      return false;
    } finally {
      submitting.current = false;
      setBusy(false);
    }
  }

  function reset(fresh = initial) {
    setSaved(fresh);
    setValues(fresh);
    showFaults({});
  }

  return {
    values,
    errors,
    error,
    busy: busy || isFieldPending,
    // Input that is on its way may yet be refused, and is not to be dropped without a question.
    dirty: dirty || busy,
    set,
    setMany,
    check,
    reset,
    submitWith,
    submit: () => submitWith({}),
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => set(name, value),
      onUnfinished: (fault) => markUnfinished(name, fault),
    }),
  };
}
