import OperatorAction from '../../Models/OperatorAction.js';

/** Call it in the transaction of the action itself, so that neither is stored without the other. */
export function recordOperatorAction(context, actor, action, subjectIds) {
  const entry = { operatorId: actor.id, action, createdAt: context.clock.now() };
  return OperatorAction.insertMany(subjectIds.map((subjectId) => ({ ...entry, subjectId })));
}
