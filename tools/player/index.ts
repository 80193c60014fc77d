export {defineGraphField} from './fields/graphField';
export {createGraphInput, type GraphInput} from './fields/graphInput';
export {defineGridField, findGridCell} from './fields/gridField';
export {
  defineBigIntegerField,
  defineIntegerField,
  defineIntegerListField,
  defineRealField,
  defineRealListField,
} from './fields/numberFields';
export {readNumbers} from './fields/numberParsing';
export {defineOperationsField} from './fields/operationsField';
export {definePointsField} from './fields/pointsField';
export {
  defineChoiceField,
  defineHiddenField,
  defineSliderField,
  defineToggleField,
} from './fields/settingFields';
export {defineMatrixField, defineRowsField} from './fields/tableFields';
export {defineTextField} from './fields/textField';
export type {InputOf} from './fields/types';
export {
  defineExample,
  defineExplorer,
  type Step,
  type Steps,
} from './model/definition';
export {formatCount, formatDecimal} from './model/formatting';
export {InputError} from './model/InputError';
export type {Stage} from './model/stage';
