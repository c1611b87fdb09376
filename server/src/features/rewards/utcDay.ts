const DAY_MS = 86_400_000;

export interface UtcDay {
  /** YYYY-MM-DD. */
  date: string;
  startsAt: Date;
  endsAt: Date;
}

export function getUtcDay(time: Date): UtcDay {
  const date = time.toISOString().slice(0, 10);
  const startsAt = new Date(date);
  return { date, startsAt, endsAt: new Date(startsAt.getTime() + DAY_MS) };
}
