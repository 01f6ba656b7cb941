// Jest cannot change the time zone of its own process, so each case runs in a child process.
import { execFileSync } from 'node:child_process';
import { getPeriods } from '@cricket/core/reports/periods';

const ARGUMENTS = [{ interval: 'week', periodCount: 52, periodOffset: 0 }, '2027-12-31'];
const SCRIPT = `JSON.stringify(require('@cricket/core/reports/periods').getPeriods(...${JSON.stringify(ARGUMENTS)}))`;

// Santiago's clocks change at midnight, so one of its days has no 00:00.
test.each(['Europe/London', 'America/Santiago'])(
  'daylight saving in %s moves no week',
  (timeZone) => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', SCRIPT], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual(getPeriods(...ARGUMENTS));
  },
);
