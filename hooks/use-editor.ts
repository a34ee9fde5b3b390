import { useCallback, useState } from 'react';

export interface EditorProps<Item> {
  /** The record as it was when the editor opened, or undefined for a new one. */
  record?: Item;
  /** What a new record starts with. */
  initialValues?: Partial<Item>;
  onClose: () => void;
  onDeleted?: () => void;
}

interface Editor<Item> {
  /** Undefined while the editor is closed. */
  editorProps: EditorProps<Item> | undefined;
  addRecord: () => void;
  /** Like `addRecord`, with some fields filled in. */
  prefillRecord: (initialValues: Partial<Item>) => void;
  editRecord: (record: Item) => void;
}

export function useEditor<Item>(): Editor<Item> {
  const [target, setTarget] = useState<Pick<EditorProps<Item>, 'record' | 'initialValues'>>();
  // A stable function lets memoized list rows skip rendering.
  const editRecord = useCallback((record: Item) => setTarget({ record }), []);
  return {
    editorProps: target && { ...target, onClose: () => setTarget(undefined) },
    addRecord: () => setTarget({}),
    prefillRecord: (initialValues) => setTarget({ initialValues }),
    editRecord,
  };
}
