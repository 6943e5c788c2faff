/** The initial values that the route `/appointments/new` takes. */
export type NewAppointmentParams = Partial<
  Record<'date' | 'time' | 'projectId' | 'workerId', string>
>;

export function getNewAppointmentHref(
  params: Partial<Record<keyof NewAppointmentParams, string | null>>,
): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return `/appointments/new?${pairs.join('&')}`;
}
