export interface Transition {
  from: number;
  to: number;
  /** Absent in an epsilon transition. */
  symbol?: string;
}

export interface Fragment {
  start: number;
  end: number;
}

/** Numbers states in the same order as the programs do. */
export class ThompsonNfa {
  stateCount = 0;
  transitions: Transition[] = [];

  addSymbol(symbol: string): Fragment {
    const fragment = this.addFragment();
    this.transitions.push({from: fragment.start, to: fragment.end, symbol});
    return fragment;
  }

  addConcatenation(first: Fragment, second: Fragment): Fragment {
    this.transitions.push({from: first.end, to: second.start});
    return {start: first.start, end: second.end};
  }

  addAlternation(first: Fragment, second: Fragment): Fragment {
    const outer = this.addFragment();
    this.embedFragment(outer, first);
    this.embedFragment(outer, second);
    return outer;
  }

  addStar(inner: Fragment): Fragment {
    const outer = this.addFragment();
    this.embedFragment(outer, inner);
    this.transitions.push(
      {from: inner.end, to: inner.start},
      {from: outer.start, to: outer.end},
    );
    return outer;
  }

  /** Yields, for each prefix of `text`, the states entered directly and their closure. */
  *readText(
    start: number,
    text: string,
  ): Generator<{entered: number[]; active: Set<number>}> {
    let active = this.findClosure([start]);
    yield {entered: [start], active};
    for (const symbol of text) {
      const entered = [...active].flatMap(state =>
        this.listTargets(state, symbol),
      );
      active = this.findClosure(entered);
      yield {entered, active};
    }
  }

  private addFragment(): Fragment {
    const start = this.stateCount;
    this.stateCount += 2;
    return {start, end: start + 1};
  }

  private embedFragment(outer: Fragment, inner: Fragment): void {
    this.transitions.push(
      {from: outer.start, to: inner.start},
      {from: inner.end, to: outer.end},
    );
  }

  private listTargets(state: number, symbol?: string): number[] {
    return this.transitions
      .filter(
        transition => transition.from === state && transition.symbol === symbol,
      )
      .map(({to}) => to);
  }

  private findClosure(states: number[]): Set<number> {
    const closure = new Set(states);
    // Iteration also visits the states added during it.
    for (const state of closure) {
      this.listTargets(state).forEach(target => closure.add(target));
    }
    return closure;
  }
}
