// One entry for everything that needs the gesture libraries, so that they load once, and only when needed.
export { DraggableGroups } from './DraggableGroups';
export { SwipeableRow } from './SwipeableRow';
