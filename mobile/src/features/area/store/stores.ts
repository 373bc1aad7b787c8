// The area feature's state: what survives a restart, and what does not.
import { createStore } from 'zustand';
import { perSession, savedStore, type Session } from '../../../core/session';
import type { LocationOutcome } from '../../../services/location';
import { afterLocating, NOWHERE } from './whereabouts';

export const whereaboutsStore = savedStore({ name: 'whereabouts', version: 1 }, NOWHERE);

interface Locating {
  /** Null until the first attempt has ended. */
  outcome: LocationOutcome | null;
  attempt: Promise<LocationOutcome> | null;
  /** Notices that the member closed stay closed until the next launch. */
  dismissed: string[];
  startsOnMap: boolean;
}

export const locatingStore = perSession(() =>
  createStore<Locating>(() => ({
    outcome: null,
    attempt: null,
    dismissed: [],
    startsOnMap: false,
  })),
);

/** Takes a fix, or joins the attempt under way: Android's prompt itself counts as a return. */
export function locate(session: Session, ask: boolean): Promise<LocationOutcome> {
  const locating = locatingStore(session);
  const whereabouts = whereaboutsStore(session);
  const attempt =
    locating.getState().attempt ??
    session.adapters.locate({ ask, ownCell: whereabouts.getState().ownCell }).then((outcome) => {
      whereabouts.setState((before) => afterLocating(before, outcome));
      locating.setState({ outcome, attempt: null });
      return outcome;
    });
  locating.setState({ attempt });
  return attempt;
}

/** Leaves the location screen for the map, without repeating the notice just read there. */
export function continueWithoutFix(session: Session, notice: string): void {
  locatingStore(session).setState({ startsOnMap: true, dismissed: [notice] });
  whereaboutsStore(session).setState({ introduced: true });
}
