/** Makes a queue: work given to it starts only when the work before has ended, well or not. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return (work: () => Promise<void>) => {
    const turn = last.then(work);
    last = turn.catch(() => {});
    return turn;
  };
}
