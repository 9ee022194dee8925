import { type ReactNode, useState } from "react";

import { TextField } from "@/components/ui/field";
import { formatBand, formatMegahertz, parseMegahertz } from "@/lib/radio/format";
import { type Band, isInBand } from "@/lib/radio/tuning";

interface FrequencyFieldProps {
  label: string;
  band: Band;
  frequencyHz: number | null;
  onChange(frequencyHz: number): void;
}

/** What was typed. It stays in the field until the frequency is changed in some other way. */
interface Draft {
  text: string;
  frequencyHz: number | null;
  isUsable: boolean;
}

export function FrequencyField({
  label,
  band,
  frequencyHz,
  onChange,
}: FrequencyFieldProps): ReactNode {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  if (draft && draft.frequencyHz !== frequencyHz) setDraft(null);

  function readTyped(text: string): void {
    const typedHz = parseMegahertz(text);
    const isUsable = typedHz !== null && isInBand(band, typedHz);
    setDraft({ text, isUsable, frequencyHz: isUsable ? typedHz : frequencyHz });
    if (isUsable) onChange(typedHz);
  }

  return (
    <TextField
      label={label}
      value={draft?.text ?? (frequencyHz === null ? "" : formatMegahertz(frequencyHz))}
      placeholder="Out of band"
      error={draft && !draft.isUsable && !isTyping ? `Stay within ${formatBand(band)}.` : null}
      inputMode="decimal"
      returnKeyType="done"
      onChangeText={readTyped}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      className="flex-1"
      inputClassName="px-3 font-mono"
    />
  );
}
