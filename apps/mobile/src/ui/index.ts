export { Box } from '@/platform/elements';
export { useLanguage } from '@/platform/language';
export { Answer } from './answer';
export { AddButton, Button, IconButton } from './button';
export { MonthChart } from './charts/month-chart';
export {
  Chips,
  type ChoiceProps,
  type Option,
  RadioList,
  Segmented,
  Suggestions,
  Toggles,
} from './choices';
export { ConfirmHost, confirm } from './confirm';
export { Disclosure, DisclosureRow } from './disclosure';
export { EmptyState } from './empty-state';
export { ChoiceField, MoreFields, SwitchField } from './forms/choice-fields';
export { EntryForm } from './forms/entry-form';
export { FieldFrame, useFormField } from './forms/field-frame';
export { Form, type FormProps, type SaveOutcome, SubmitButton, useProblemText } from './forms/form';
export { DateField, TimeField } from './forms/moment-fields';
export { AmountField, EmailField, NumberField, TextField } from './forms/text-fields';
export { Icon, type IconShape } from './icon';
export { Input } from './input';
export { Columns, layoutStyles, Stack } from './layout';
export { ListScreen } from './list-screen';
export {
  type FeatureRoutes,
  type Go,
  isTab,
  type MenuSection,
  openTab,
  type RouteName,
  type ScreenDefinition,
  type ScreenProps,
  TAB_NAMES,
  type TabName,
  useGo,
} from './navigation';
export { type Action, Badge, Notice } from './notice';
export { Pager } from './pager';
export { ProgressBar } from './progress-bar';
export { AddRow, CheckRow, Row, type RowProps, SwitchRow } from './row';
export { Screen, ScreenFrame, ScreenPlace } from './screen';
export { Block, Section, SectionHeading } from './section';
export { SectionIfAny } from './section-if-any';
export { Select } from './select';
export { Sheet } from './sheet';
export { Shown } from './shown';
export { Tappable } from './tappable';
export {
  CONTENT_WIDTH,
  type ColorName,
  RADIUS,
  space,
  ThemeProvider,
  useColors,
  useIsWide,
  usePaints,
} from './theme';
export { hideToast, reportWrite, showToast } from './toast';
export { Heading, Text } from './typography';
export { type Format, useFormat } from './use-format';
export { useText } from './use-text';
export { useToday } from './use-today';
