import type {Session} from '../model/session';
import type {BrushSelection} from '../model/stage';

export interface SessionProps {
  session: Session;
  updateSession(transition: (session: Session) => Session): void;
}

export interface BrushProps {
  brushes: BrushSelection;
  selectBrush(fieldName: string, symbol: string): void;
}
