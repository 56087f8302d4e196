export { type Categories, categoriesOf } from './categories';
export { type Category, DEDUCTIBLE_PCT, type Deductibility, type ReturnGroup, type Side } from './category';
export { type CategoryFormValues, categoryForm, categoryNamed, isUsedInClosedYear } from './category-form';
export {
  CARE_CATEGORY_ID,
  OTHER_CATEGORY_ID,
  SYSTEM_CATEGORIES,
  type SystemCategoryId,
} from './system-categories';
