import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef } from "react";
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

/**
 * Until something is typed, the fields follow `standing`, which another device may change.
 * `score` is what they hold, once both numbers are valid.
 */
export function useScoreForm(standing?: Score | null, typedEarlier?: TypedScore | null) {
  const form = useForm({
    resolver: zodResolver(typedScoreSchema),
    defaultValues: typedEarlier ?? asTyped(standing),
  });
  const { vpA, vpB } = asTyped(standing);
  const followed = useRef({ vpA, vpB });
  useEffect(() => {
    const [typed, before] = [form.getValues(), followed.current];
    followed.current = { vpA, vpB };
    if (vpA === before.vpA && vpB === before.vpB) return;
    if (typed.vpA === before.vpA && typed.vpB === before.vpB) form.reset({ vpA, vpB });
  }, [form, vpA, vpB]);
  const score = typedScoreSchema.safeParse(useWatch({ control: form.control })).data;
  return { ...form, score };
}

export type ScoreForm = ReturnType<typeof useScoreForm>;
