import { useState } from 'react';

import type { SheetProps } from '../blocks/BottomSheet';

export interface SheetController<Subject> {
  /** What the sheet was last opened for. It stays set while the sheet slides out. */
  subject: Subject | undefined;
  props: SheetProps;
  open(subject: Subject): void;
}

export function useSheet<Subject = void>(): SheetController<Subject> {
  const [state, setState] = useState<{ isOpen: boolean; subject?: Subject }>({ isOpen: false });
  const [actions] = useState(() => ({
    open: (subject: Subject) => setState({ isOpen: true, subject }),
    close: () => setState(previous => ({ ...previous, isOpen: false })),
  }));
  return {
    subject: state.subject,
    open: actions.open,
    props: { isOpen: state.isOpen, onClose: actions.close },
  };
}
