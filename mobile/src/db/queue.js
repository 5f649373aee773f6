// Runs async jobs one after another, in the order given. A job that fails does not stop the next.

export function createQueue() {
  let tail = Promise.resolve();
  return (job) => {
    const result = tail.then(() => job());
    tail = Promise.allSettled([result]);
    return result;
  };
}
