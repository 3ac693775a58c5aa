/** Does the phone's own work while the server does its. Neither outlasts the other's failure. */
export async function overlap<Reply, Result>(request: Promise<Reply>, work: () => Promise<Result>) {
  // The pause lets the request leave first, and the screen answer a tap.
  const both = [request, new Promise((resolve) => setTimeout(resolve)).then(work)] as const;
  await Promise.allSettled(both);
  return Promise.all(both);
}
