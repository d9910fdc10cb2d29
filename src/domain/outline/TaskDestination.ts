export type SiblingPosition = 'first' | 'last' | { afterTaskId: string };

export interface TaskDestination {
  /** Ignored when `parentId` is set, because a subtree is in one area. */
  areaId: string;
  parentId: string | null;
  position: SiblingPosition;
}
