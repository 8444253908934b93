/**
 * Every edit that was tried, to judge the final card by. Each edit of a field has a value of its own, so the value says
 * which edit won. A saved edit may lose to a later one or to one that it never saw, but not to one that it replaced.
 */
export function createEditLog() {
  const editsByField = new Map();
  const valueIn = (record, { playerId, hole, field }) =>
    record.scores.find((score) => score.playerId === playerId && score.hole === hole)?.[field] ?? null;

  return {
    /** Null when the field has run out of values. `run` is the run of the app that makes the edit. */
    begin(place, run, shownRecord) {
      const key = Object.values(place).join('/');
      const edits = editsByField.get(key) ?? [];
      if (edits.length === 15) return null;
      const seen = edits.filter((edit) => edit.run === run || edit.value === valueIn(shownRecord, place));
      const edit = { place, run, value: edits.length + 1, isSaved: false, replaces: seen.map(({ value }) => value) };
      editsByField.set(key, [...edits, edit]);
      return edit;
    },

    saved: () => [...editsByField.values()].flat().filter(({ isSaved }) => isSaved),

    lostIn(record) {
      return this.saved().filter(({ place, replaces }) => [null, ...replaces].includes(valueIn(record, place)));
    },
  };
}
