import { useEffect, useRef, useState } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  type PathValue,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';

/**
 * Keeps the field `name` at `suggestion` until the user gives it another value. A null
 * `suggestion` restores the field's initial value. Returns whether the field holds `suggestion`.
 */
export function useSuggestedValue<Values extends FieldValues, Output>(
  { control, getValues, setValue }: UseFormReturn<Values, unknown, Output>,
  name: FieldPathByValue<Values, string>,
  suggestion: PathValue<Values, typeof name> | null,
): boolean {
  const [initialValue] = useState(() => getValues(name));
  const automaticValue = suggestion ?? initialValue;
  const previousValueRef = useRef(initialValue);

  useEffect(() => {
    const previousValue = previousValueRef.current;
    if (automaticValue === previousValue || getValues(name) !== previousValue) return;
    previousValueRef.current = automaticValue;
    setValue(name, automaticValue, { shouldDirty: true, shouldValidate: suggestion !== null });
  }, [automaticValue, suggestion, name, getValues, setValue]);

  return useWatch({ control, name }) === suggestion;
}
