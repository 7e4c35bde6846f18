/** Settles as `promise` does, or rejects with `error` after `ms`. */
export function withTimeout(ms, promise, error) {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(error), ms);
  });
  return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
}

export const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
