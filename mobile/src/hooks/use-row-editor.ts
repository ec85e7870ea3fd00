import {
  addRow,
  confirmRow,
  editRow,
  hasFaults,
  isBlank,
  needsCheck,
  removeRow,
  rowFaults,
  storeRow,
  typedRowSchema,
  type ReviewDraft,
  type ReviewRow,
  type TypedRow,
} from "@lab-tracker/core";
import { useFormik } from "formik";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { decimalMark } from "@/lib/device/locale";
import type { Review } from "./use-review";

// Typing stays in the form until a pause, so that a keystroke never waits for the other rows.
const PAUSE_MS = 250;
const SCHEMA = typedRowSchema(decimalMark);
const ALL_TOUCHED = { name: true, value: true, unit: true, refLow: true, refHigh: true };

/** A row that opens with a fault shows it at once. An empty one does not. */
function formStateFor(row: ReviewRow) {
  const showsFaults = hasFaults(row) && !isBlank(row);
  return { values: row.typed, errors: showsFaults ? row.faults : {}, touched: showsFaults ? ALL_TOUCHED : {} };
}

/** One row at a time in a form, kept in the draft as it is typed. An id that no row has starts a new row. */
export function useRowEditor({ source, draft, rowsOf, update }: Review, firstId: string) {
  const [id, setId] = useState(firstId);
  const isRead = (rowId: string) => source.rows.some((read) => read.id === rowId);
  const isAdded = !isRead(id);
  const rows = useMemo(() => rowsOf(isAdded ? addRow(draft, id) : draft), [rowsOf, draft, id, isAdded]);
  const rowIn = (rows: ReviewRow[], rowId: string) => rows.find((row) => row.id === rowId) as ReviewRow;
  const row = rowIn(rows, id);

  const [opening] = useState(() => formStateFor(row));
  const form = useFormik<TypedRow>({
    initialValues: opening.values,
    initialErrors: opening.errors,
    initialTouched: opening.touched,
    validationSchema: SCHEMA,
    validateOnChange: false,
    onSubmit: () => undefined,
  });
  const stored = useRef(form.values);

  /** Writes what is typed to the draft, along with another change. */
  function store(change = (draft: ReviewDraft) => draft) {
    const { values } = form;
    const isUnchanged = values === stored.current;
    stored.current = values;
    return update((draft) => change(isUnchanged ? draft : storeRow(draft, rows, row, values)));
  }

  const storeTyping = useEffectEvent(() => form.values !== stored.current && store());
  const onPause = useEffectEvent(() => storeTyping() && form.setErrors(rowFaults(SCHEMA, form.values)));
  useEffect(() => {
    const pause = setTimeout(() => onPause(), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [form.values]);
  useEffect(() => () => void storeTyping(), []);

  function open(nextId: string) {
    const latest = store();
    const state = formStateFor(rowIn(rowsOf(isRead(nextId) ? latest : addRow(latest, nextId)), nextId));
    stored.current = state.values;
    form.resetForm(state);
    setId(nextId);
  }

  return {
    form,
    row,
    rows,
    open,
    showFaults: () => void form.setTouched(ALL_TOUCHED),

    /** Confirms the concerns on screen and gives every row, or null while this one has a fault or a new concern. */
    accept() {
      const after = rowsOf(store((draft) => (row.concerns.length > 0 ? confirmRow(draft, row) : draft)));
      if (!after.some((other) => other.id === id && needsCheck(other))) return after;
      void form.setTouched(ALL_TOUCHED);
      return null;
    },

    include: (include: boolean) => rowsOf(store((draft) => editRow(draft, id, { include }))),
    remove: () => rowsOf(store((draft) => removeRow(draft, id))),
  };
}

export type RowEditor = ReturnType<typeof useRowEditor>;
