export {
  profileForm,
  type SetupBasics,
  type SituationAnswers,
  setupForm,
  situationForm,
  typedSituation,
} from './forms';
export { selectableYears } from './years';
