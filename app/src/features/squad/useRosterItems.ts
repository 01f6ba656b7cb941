import type { Player } from '@cricket/core/contracts/coaching';
import {
  ATTENTION_QUERY,
  findAttentionReason,
  type AttentionReason,
} from '@cricket/core/reports/attention';
import { SQUAD_PERIOD_COUNT } from '@cricket/core/reports/buildSquadRow';
import { SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import { useRefetchOnFocus } from '../coaching/useRefetchOnFocus';
import { useUser } from '../profile/useUser';
import { useSquadReport } from '../reports/reportQueries';
import { getSharedValueSpan } from './Sparkline';
import { createSquadEntries, type SquadEntry } from './squadEntries';

export interface PlayerForm {
  entry: SquadEntry;
  attentionReason: AttentionReason | null;
  valueSpan: number;
}

export interface RosterItem {
  player: Player;
  /** Undefined until the squad report covers the player. */
  form?: PlayerForm;
  /** Set on the first item of each section. */
  section?: { title: string; detail?: string };
}

function createSection(title: string, items: RosterItem[], detail?: string): RosterItem[] {
  const section = { title: `${title} · ${items.length}`, detail };
  return items.map((item, index) => (index === 0 ? { ...item, section } : item));
}

/** The squad report is not refetched during a live session, so it can call a player absent who is batting. */
function getAttentionReason(entry: SquadEntry, livePlayerIds: Set<string>): AttentionReason | null {
  const reason = findAttentionReason(entry);
  return reason?.kind === 'absent' && livePlayerIds.has(entry.playerId) ? null : reason;
}

/** Returns `players` with their recent form, those who need attention first. */
export function useRosterItems(players: Player[], livePlayerIds: Set<string>): RosterItem[] {
  const { speedUnit } = useUser();
  const result = useSquadReport(ATTENTION_QUERY);
  useRefetchOnFocus(result);
  const report = result.data;
  const entries = report ? createSquadEntries(players, report, speedUnit) : [];
  const valueSpan = getSharedValueSpan(report?.rows.map(({ averages }) => averages) ?? []);
  const formsByPlayerId = new Map(
    entries.map((entry) => [
      entry.playerId,
      { entry, valueSpan, attentionReason: getAttentionReason(entry, livePlayerIds) },
    ]),
  );
  const items = players.map((player) => ({ player, form: formsByPlayerId.get(player.id) }));
  const flaggedItems = items.filter(({ form }) => form?.attentionReason);
  const onTrackItems = items.filter(({ form }) => form?.attentionReason === null);
  const caption = `Avg ${SPEED_UNIT_LABELS[speedUnit]}, ${SQUAD_PERIOD_COUNT} weeks`;
  return [
    ...createSection('Needs attention', flaggedItems, caption),
    ...createSection('On track', onTrackItems, flaggedItems.length === 0 ? caption : undefined),
    ...createSection(
      'Squad',
      items.filter(({ form }) => !form),
    ),
  ];
}
