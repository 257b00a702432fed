interface ChoiceProps<Value> {
  label: string;
  /** The values, by the text of their buttons. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<const Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="choice">
        {Object.entries(options).map(([text, option]) => (
          <button
            key={text}
            aria-pressed={JSON.stringify(option) === JSON.stringify(value)}
            onClick={() => onChange(option)}
          >
            {text}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
