import OperatorAction from '../../Models/OperatorAction.js';

/** Call it in the transaction of the action itself, so that neither is stored without the other. */
export const recordOperatorAction = (context, actor, action, subjectId) =>
  OperatorAction.add({ operatorId: actor.id, action, subjectId, createdAt: context.clock.now() });
