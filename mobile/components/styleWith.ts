import { StyleSheet, type TextStyle } from "react-native";

type Style<Property extends keyof TextStyle> = Pick<TextStyle, Property>;

const made = new Map<string, Map<unknown, object>>();

/**
 * One shared style for each value of a property, for values from the theme or another short list.
 * A browser draws it as a class, where it would convert an inline style again at every draw.
 */
export function styleWith<Property extends keyof TextStyle>(
  property: Property,
  value: TextStyle[Property] | undefined,
): Style<Property> | undefined {
  if (value === undefined) return undefined;
  let styles = made.get(property);
  if (!styles) made.set(property, (styles = new Map()));
  if (!styles.has(value)) styles.set(value, StyleSheet.create({ of: { [property]: value } }).of);
  return styles.get(value) as Style<Property>;
}
