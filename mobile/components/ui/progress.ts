/** A share as 0 to 100. Also takes the NaN of "0 out of 0". */
export const toPercent = (value: number) => Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);

export const progressAccess = (value: number, label: string) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': toPercent(value),
  }) as const;
