export interface Limit {
  /** In minutes, except for `recordedWithinDays`. */
  limit: number;
  source: string;
}

export interface WorkingTimeLaw {
  /** The break that work of more than `overMinutes` needs, shortest first. */
  breaks: (Limit & { overMinutes: number })[];
  /** A shorter interruption is no break. */
  breakPartMinutesMin: number;
  dayMax?: Limit;
  restMin: Limit;
  recordedWithinDays?: Limit;
}

export const RECORDED_WITHIN_DAYS: Limit = { limit: 7, source: '§ 17 MiLoG' };

/** The rules for adults, without the exceptions that a collective agreement may make. */
export const WORKING_TIME_LAWS: Record<string, WorkingTimeLaw> = {
  DE: {
    breaks: [
      { overMinutes: 6 * 60, limit: 30, source: '§ 4 ArbZG' },
      { overMinutes: 9 * 60, limit: 45, source: '§ 4 ArbZG' },
    ],
    breakPartMinutesMin: 15,
    dayMax: { limit: 10 * 60, source: '§ 3 ArbZG' },
    restMin: { limit: 11 * 60, source: '§ 5 ArbZG' },
    recordedWithinDays: RECORDED_WITHIN_DAYS,
  },
  AT: {
    breaks: [{ overMinutes: 6 * 60, limit: 30, source: '§ 11 AZG' }],
    breakPartMinutesMin: 10,
    dayMax: { limit: 12 * 60, source: '§ 9 AZG' },
    restMin: { limit: 11 * 60, source: '§ 12 AZG' },
  },
  GB: {
    breaks: [{ overMinutes: 6 * 60, limit: 20, source: 'Working Time Regulations 1998, reg. 12' }],
    breakPartMinutesMin: 20,
    restMin: { limit: 11 * 60, source: 'Working Time Regulations 1998, reg. 10' },
  },
};
