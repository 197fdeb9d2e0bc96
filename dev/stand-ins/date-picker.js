const INPUT_STYLE = {
  minHeight: 44,
  padding: '0 12px',
  border: '1px solid #8D99A6',
  borderRadius: 12,
  font: '16px system-ui',
};

export function DatePicker({ value, onChange, colorScheme }) {
  function handleChange({ target }) {
    // The input also reports incomplete dates while the year is being typed.
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      type="date"
      aria-label="Date picker"
      required
      min="1900-01-01"
      max="9999-12-31"
      defaultValue={value ?? ''}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
    />
  );
}
