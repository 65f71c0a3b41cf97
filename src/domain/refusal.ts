/** A request that a rule forbids. Its message is written for the trainee, and nothing changed. */
export class Refusal extends Error {
  override name = 'Refusal';
}
