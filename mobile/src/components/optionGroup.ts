/** The props of a control that selects one of several options. */
export interface OptionGroupProps<Option extends string> {
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: NoInfer<Option>) => void;
}
