import assert from 'node:assert/strict';

const tokensIn = (value) => JSON.stringify(value).match(/typed-\d+\./g) ?? [];

/** What users typed and what the server answered, kept to account for every edit at the end. */
export class Ledger {
  private readonly typed = [];
  private readonly shownAsFailed = new Set<string>();
  private readonly resent = new Set<string>();
  private readonly verdicts = new Map<string, boolean>();

  /** `failed` are the phone's failed items, which this edit may have corrected and so be carried by too. */
  recordEdit(edit, failed) {
    for (const token of tokensIn(edit.payload)) {
      this.typed.push({ ...edit, token });
      if (failed.some(({ recordId }) => recordId === edit.id)) this.resent.add(token);
    }
  }

  recordFailed(items) {
    for (const token of tokensIn(items.map(({ payload }) => payload))) this.shownAsFailed.add(token);
  }

  recordOutcomes(outcomes) {
    for (const { id, ok, code } of outcomes) {
      if (code === 'blocked') continue;
      assert.equal(ok, this.verdicts.get(id) ?? ok, `Applied twice: item ${id} was given two different verdicts`);
      this.verdicts.set(id, ok);
    }
  }

  /** Each edit stands, is in history, or was shown as failed; none was applied twice, or lost to what it replaced. */
  check(tables, count) {
    const { fieldChanges, ...records } = tables;
    const history = [...fieldChanges.values()];
    const mergeable = [...records.leads.values(), ...records.accounts.values()];
    const mergedInto = (id) =>
      mergeable.reduce((sum, row) => sum + (row.mergedIntoId === id ? 1 + mergedInto(row.id) : 0), 0);
    const standing = new Set(tokensIn(Object.values(records).map((rows) => [...rows.values()])));
    const remembered = new Set(tokensIn(history));
    for (const { token, table, id, replaces } of this.typed) {
      const entries = history.filter(({ toValue }) => toValue === token);
      for (const { recordId, field, fromDuplicate } of this.resent.has(token) ? [] : entries) {
        const alike = entries.filter(
          (each) => each.recordId === recordId && each.field === field && each.fromDuplicate === fromDuplicate,
        );
        // Each record that was merged in brings its own entry along.
        assert(
          alike.length <= (fromDuplicate ? mergedInto(recordId) : 1),
          `Applied twice: ${token} is in history more than once`,
        );
      }
      const fate = standing.has(token) ? 'stands' : remembered.has(token) ? 'is in history' : 'failed';
      if (fate === 'failed') assert(this.shownAsFailed.has(token), `Lost: ${token} on ${table} ${id}`);
      count(`edit ${fate}`);
      if (!replaces || tokensIn(replaces.value).length === 0 || this.shownAsFailed.has(replaces.value)) continue;
      if (entries.some(({ lost, recordId }) => lost && recordId === id))
        assert.notEqual(
          tables[table].get(id)[replaces.field],
          replaces.value,
          `${token} lost to the value it replaced`,
        );
    }
  }
}
