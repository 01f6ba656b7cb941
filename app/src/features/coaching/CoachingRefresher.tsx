import { useCoachRefresh } from './coachQueries';

/** Keeps the remembered coach up to date for as long as an account is signed in. */
export function CoachingRefresher(): null {
  useCoachRefresh();
  return null;
}
