import { type TextVariant, typeScale } from "./theme";

/** A step of the type scale, enlarged. */
export const scaledType = (variant: TextVariant, scale: number) => ({
  fontSize: typeScale[variant].fontSize * scale,
  lineHeight: typeScale[variant].lineHeight * scale,
});
