export { type ChildForm, childForm, editedChild, newChild } from './child-form';
export { changesBookedBasis, contractForm } from './contract-form';
export {
  activeChildren,
  ageOn,
  archiveChild,
  areSiblings,
  byName,
  canDeleteChild,
  findChild,
} from './roster';
export {
  contractOn,
  hasFixedHours,
  inForceOn,
  isInCareOn,
  payerOf,
  proposedStart,
  rateCentsOn,
  withPeriod,
} from './terms';
