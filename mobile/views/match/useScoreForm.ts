import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { type Score, scoreSchema } from "../../../core/contracts/matches";

// An empty field must not count as 0.
const typedNumber = z.string().transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN));

const typedScoreSchema = z.object({
  vpA: typedNumber.pipe(scoreSchema.shape.vpA),
  vpB: typedNumber.pipe(scoreSchema.shape.vpB),
});

export type TypedScore = z.input<typeof typedScoreSchema>;

export const asTyped = (score: Score | null | undefined) => ({
  vpA: String(score?.vpA ?? ""),
  vpB: String(score?.vpB ?? ""),
});

/** `score` is what has been typed so far, once both numbers are valid. */
export function useScoreForm(initial: TypedScore) {
  const form = useForm({
    resolver: zodResolver(typedScoreSchema),
    defaultValues: initial,
  });
  const score = typedScoreSchema.safeParse(useWatch({ control: form.control })).data;
  return { ...form, score };
}

export type ScoreForm = ReturnType<typeof useScoreForm>;
