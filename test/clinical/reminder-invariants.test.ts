import { checkEveryLog, checkEveryState } from './check-codes';
import type { Observation } from './observe-code';

/** The lines of the copied log. */
function listLines({ rows }: Observation) {
  return rows
    .filter(({ entry }) => !entry.undone)
    .map(({ entry, atMs }) => ({ text: entry.text, atMs, isReminder: entry.kind === 'reminder' }));
}

describe('8. a reminder', () => {
  test('is not logged twice without an entry between that answers it', () => {
    checkEveryLog((session) => {
      const lines = listLines(session);
      const repeats = lines.filter(({ text, isReminder }, index) => {
        if (!isReminder) return false;
        const previousIndex = lines
          .slice(0, index)
          .map((line) => line.text)
          .lastIndexOf(text);
        return (
          previousIndex >= 0 && lines.slice(previousIndex, index).every((line) => line.isReminder)
        );
      });

      expect(repeats).toEqual([]);
    });
  });

  test('for an overdue dose is not lost', () => {
    checkEveryState((session, log) => {
      for (const { dose, overdueAtMs } of log.dueDoses.filter(
        (due) => due.overdueAtMs <= session.nowMs,
      )) {
        const texts = listLines(session)
          .filter(({ atMs }) => atMs >= overdueAtMs)
          .map(({ text }) => text.toLowerCase());

        // A situation can change the amount after the reminder, and adds its condition to the end.
        expect(texts).toContainEqual(
          expect.stringMatching(`^${dose.split(' ')[0]} .* overdue(,|$)`),
        );
      }
    });
  });

  test('for a rhythm check is not lost', () => {
    checkEveryState((session, log) => {
      const { label, seconds } = session.mainTimer;
      const followsStackedShock =
        log.isMarked('After heart surgery') && session.nowMs - log.lastShockAtMs < 30_000;
      if (label !== 'checkDue' || followsStackedShock) return;
      const lines = listLines(session).filter(
        ({ atMs }) => session.nowMs - atMs < (seconds + 1) * 1000,
      );

      expect(lines.map(({ text }) => text)).toContain('Rhythm check / switch compressor');
    });
  });

  test('stands only in its own phase', () => {
    checkEveryLog((session) => {
      const { lines } = session.log;
      for (const { text, atMs } of listLines(session).filter(({ isReminder }) => isReminder)) {
        const phases = [atMs - 1, atMs].map(
          (timeMs) => lines.filter((line) => line.atMs <= timeMs).at(-1)?.phase,
        );

        expect(phases).toContain(text.includes(' IM ') ? 'reaction' : 'arrest');
      }
    });
  });

  test('for IV epinephrine does not stand within 180 s after a dose', () => {
    checkEveryLog((session) => {
      let lastDoseMs = -Infinity;
      for (const { text, atMs } of listLines(session)) {
        if (/^Epinephrine .* IV\/IO given/.test(text)) lastDoseMs = atMs;
        else if (/^Epinephrine .* IV\/IO/.test(text))
          expect(atMs - lastDoseMs).toBeGreaterThanOrEqual(180_000);
      }
    });
  });
});

test('8. the copied log holds no entry after the final end', () => {
  checkEveryLog((session) => {
    if (!session.guidance) expect(listLines(session).at(-1).text).toMatch(/^Code ended/);
  });
});
