/** Follows a query as a screen does. The list grows with each outcome. */
export function watch(app, observe, ...args) {
  const outcomes = [];
  app.store.observe((db) => observe(db, ...args)).subscribe((outcome) => outcomes.push(outcome));
  return outcomes;
}
