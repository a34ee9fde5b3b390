import { useCallback, useState } from 'react';

export interface EditorProps<Item> {
  /** The record as it was when the editor opened, or undefined for a new one. */
  record?: Item;
  onClose: () => void;
}

interface Editor<Item> {
  /** Undefined while the editor is closed. */
  editorProps: EditorProps<Item> | undefined;
  addRecord: () => void;
  editRecord: (record: Item) => void;
}

export function useEditor<Item>(): Editor<Item> {
  const [target, setTarget] = useState<{ record?: Item }>();
  // A stable function lets memoized list rows skip rendering.
  const editRecord = useCallback((record: Item) => setTarget({ record }), []);
  return {
    editorProps: target && { record: target.record, onClose: () => setTarget(undefined) },
    addRecord: () => setTarget({}),
    editRecord,
  };
}
