import { useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { FieldId, FieldLocation, PartId } from './editor-parts';
import { useReduceMotion } from '../../services/use-device-state';

interface PartNavigation {
  partId: PartId;
  openPart: (partId: PartId) => void;
  /** Opens the field's part and scrolls to the field. */
  revealField: (location: FieldLocation) => void;
  recordFieldOffset: (fieldId: FieldId, offsetY: number) => void;
}

export function usePartNavigation(
  initialPartId: PartId,
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>,
): PartNavigation {
  const reduceMotion = useReduceMotion();
  const [partId, setPartId] = useState(initialPartId);
  const fieldOffsets = useRef(new Map<FieldId, number>());
  // A field in another part has no offset until that part is laid out.
  const pendingFieldId = useRef<FieldId>(undefined);

  function scrollToField(fieldId: FieldId): void {
    scrollRef.current?.scrollTo({ y: fieldOffsets.current.get(fieldId), animated: !reduceMotion });
  }

  return {
    partId,
    openPart(nextPartId) {
      Keyboard.dismiss();
      setPartId(nextPartId);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    },
    revealField(location) {
      Keyboard.dismiss();
      if (location.partId === partId) return scrollToField(location.fieldId);
      pendingFieldId.current = location.fieldId;
      setPartId(location.partId);
    },
    recordFieldOffset(fieldId, offsetY) {
      fieldOffsets.current.set(fieldId, offsetY);
      if (pendingFieldId.current !== fieldId) return;
      pendingFieldId.current = undefined;
      scrollToField(fieldId);
    },
  };
}
