// The rules of a contract, written again without the product's own transition table.

const newVersion = {
  status: 'sent',
  blocked: false,
  inInbox: false,
  errorsInARow: 0,
};
const newDay = { attempts: 0, failures: 0 };

export const firstState = () => ({
  ...newVersion,
  ...newDay,
  version: 1,
  passAge: 0,
  beforeRewrite: '',
});
type State = ReturnType<typeof firstState>;

const SIGNERS_TURN = ['sent', 'consented', 'id_verified'];
const reviewed = { blocked: false, inInbox: false, errorsInARow: 0 };
const passed = { ...reviewed, status: 'id_verified', passAge: 0 };
const reissued = ({ version }: State) => ({
  ...newVersion,
  version: version + 1,
});

interface Action {
  /** How often it is drawn. */
  weight: number;
  by?: 'customer' | 'staff' | 'admin';
  /** Time passing, in place of a request. */
  days?: number;
  from?: string[];
  /** What changes, or the status of a refusal. */
  effect?(state: State): Partial<State> | number;
}

const showId = (weight: number, effect: Action['effect']): Action => ({
  weight,
  by: 'customer',
  from: ['consented'],
  effect: state =>
    state.blocked || state.attempts === 3 ? 429 : effect(state),
});

export const actions: Record<string, Action> = {
  consentToAll: {
    weight: 8,
    by: 'customer',
    from: SIGNERS_TURN,
    effect: ({ status }) => (status === 'sent' ? { status: 'consented' } : {}),
  },
  consentToSome: {
    weight: 2,
    by: 'customer',
    from: SIGNERS_TURN,
    effect: () => ({ status: 'sent' }),
  },
  showGoodId: showId(2, ({ attempts }) => ({
    ...passed,
    attempts: attempts + 1,
  })),
  showSuspectId: showId(12, ({ attempts, failures }) => ({
    attempts: attempts + 1,
    failures: failures + 1,
    errorsInARow: 0,
    ...(failures === 2 && { blocked: true, inInbox: true }),
  })),
  showBlurredId: showId(6, ({ errorsInARow, inInbox }) => ({
    errorsInARow: errorsInARow + 1,
    inInbox: inInbox || errorsInARow >= 2,
  })),
  passReview: {
    weight: 1,
    by: 'admin',
    from: ['consented'],
    effect: () => passed,
  },
  rejectReview: {
    weight: 3,
    by: 'admin',
    from: ['consented'],
    effect: ({ inInbox }) => (inInbox ? reviewed : 409),
  },
  sign: {
    weight: 3,
    by: 'customer',
    from: ['id_verified'],
    effect: () => ({ status: 'signed' }),
  },
  askRewrite: {
    weight: 2,
    by: 'customer',
    from: SIGNERS_TURN,
    effect: ({ status }) => ({
      status: 'rewrite_requested',
      beforeRewrite: status,
    }),
  },
  accept: {
    weight: 2,
    by: 'staff',
    from: ['rewrite_requested'],
    effect: reissued,
  },
  decline: {
    weight: 4,
    by: 'staff',
    from: ['rewrite_requested'],
    effect: ({ beforeRewrite }) => ({ status: beforeRewrite }),
  },
  reissue: {
    weight: 1,
    by: 'staff',
    from: [...SIGNERS_TURN, 'rewrite_requested'],
    effect: reissued,
  },
  nextDay: { weight: 1, days: 1 },
  nextMonth: { weight: 1, days: 30 },
};

const mayActAs = {
  customer: ['customer'],
  staff: ['staff', 'admin'],
  admin: ['admin'],
};

/** Plays an action on the state, and gives the HTTP status that it should get. */
export function play(state: State, name: string, actor: string) {
  const { by, days, from, effect } = actions[name];
  if (days) {
    Object.assign(state, newDay, { passAge: state.passAge + days });
  } else if (!mayActAs[by].includes(actor)) {
    return by === 'customer' && actor === 'stranger' ? 404 : 403;
  } else if (['accept', 'decline'].includes(name) && !state.beforeRewrite) {
    return 404;
  } else {
    const outcome = from.includes(state.status) ? effect(state) : 409;
    if (typeof outcome === 'number') {
      return outcome;
    }
    Object.assign(state, outcome);
  }
  if (state.status === 'id_verified' && state.passAge >= 30) {
    state.status = 'consented';
  }
  return name === 'reissue' ? 201 : 200;
}
